import { useFonts } from "expo-font";
import { hide as hideSplash } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import CrashBoundary from "./frontend/components/shell/CrashBoundary.js";
import keepSession from "./frontend/logic/session/keepSession.js";
import features from "./frontend/navigation/features/index.js";
import RootNavigator from "./frontend/navigation/RootNavigator.js";
import MissingSettingsScreen from "./frontend/screens/shell/MissingSettingsScreen.js";
import { provideServices } from "./frontend/state/services.js";
import fonts from "./frontend/theme/fonts.js";
import { colors } from "./frontend/theme/index.js";

const SESSION_WORKERS = features.flatMap((feature) => feature.whileSignedIn ?? []);

/** `services` is everything that touches the device or the outside. A build that lacks settings has none. */
export default function App({ services, missingSettings }) {
    const [fontsLoaded, fontError] = useFonts(fonts);
    const canDraw = fontsLoaded || Boolean(fontError);

    useEffect(() => {
        if (!services) return;
        provideServices(services);
        return keepSession(SESSION_WORKERS);
    }, [services]);

    useEffect(() => {
        if (canDraw) hideSplash();
    }, [canDraw]);

    return (
        <GestureHandlerRootView style={styles.root}>
            <SafeAreaProvider>
                <KeyboardProvider>
                    <StatusBar style="light" />
                    <CrashBoundary>
                        {canDraw && (services ? <RootNavigator /> : <MissingSettingsScreen names={missingSettings} />)}
                    </CrashBoundary>
                </KeyboardProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}

const styles = StyleSheet.create({
    root: { flex: 1, backgroundColor: colors.page },
});
