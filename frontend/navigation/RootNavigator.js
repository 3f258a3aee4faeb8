import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { DarkTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useMemo } from "react";
import Overlays from "../components/common/Overlays.js";
import CrashBoundary from "../components/shell/CrashBoundary.js";
import StartingScreen from "../screens/shell/StartingScreen.js";
import { PHASE, useSessionStore } from "../state/sessionStore.js";
import { colors } from "../theme/index.js";
import features from "./features/index.js";
import linkingFor from "./linkingFor.js";
import { navigationRef } from "./navigationRef.js";
import routesByPhase from "./routes.js";

const Stack = createNativeStackNavigator();
const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.page, card: colors.page } };
const TITLE = { formatter: () => "Tercet" };
const SIGNED_IN_OVERLAYS = features.flatMap((feature) => feature.overlays ?? []);

const guardScreen = ({ children, navigation }) => (
    <CrashBoundary onBack={navigation.canGoBack() ? () => navigation.goBack() : null}>{children}</CrashBoundary>
);

function PhaseStack({ routes, overlays }) {
    const linking = useMemo(() => linkingFor(routes), [routes]);
    return (
        <NavigationContainer ref={navigationRef} theme={THEME} linking={linking} documentTitle={TITLE}>
            <BottomSheetModalProvider>
                <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={guardScreen}>
                    {routes.map(({ name, component, composer }) => (
                        <Stack.Screen
                            key={name}
                            name={name}
                            component={component}
                            // Not a native modal: on iOS that would cover the sheets and toasts.
                            options={{ animation: composer ? "slide_from_bottom" : "slide_from_right" }}
                        />
                    ))}
                </Stack.Navigator>
                {overlays.map((Overlay, index) => (
                    <Overlay key={index} />
                ))}
                <Overlays />
            </BottomSheetModalProvider>
        </NavigationContainer>
    );
}

const shownPhase = ({ phase, isOfferingWatch }) =>
    phase === PHASE.ready && isOfferingWatch ? PHASE.onboarding : phase;

export default function RootNavigator() {
    const phase = useSessionStore(shownPhase);
    const routes = routesByPhase[phase];
    if (!routes?.length) return <StartingScreen unreachable={phase === PHASE.unreachable} />;
    return <PhaseStack key={phase} routes={routes} overlays={phase === PHASE.ready ? SIGNED_IN_OVERLAYS : []} />;
}
