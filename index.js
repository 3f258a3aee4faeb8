import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { getReactNativePersistence } from "firebase/auth";
import App from "./App.js";
import openFirebase from "./backend/openFirebase.js";
import listenForFixes from "./frontend/logic/recording/listenForFixes.js";
import readFirebaseSettings from "./frontend/services/device/readFirebaseSettings.js";
import phoneServices from "./frontend/services/index.js";
import { provideServices } from "./frontend/state/services.js";

function startServices(settings) {
    const firebase = openFirebase({ settings, persistence: getReactNativePersistence(AsyncStorage) });
    const services = { ...phoneServices, firebase };
    // A launch in the background mounts no view, so recording cannot wait for <App>.
    provideServices(services);
    listenForFixes(services);
    return services;
}

const { settings, missing } = readFirebaseSettings();
const services = missing.length === 0 ? startServices(settings) : null;

preventAutoHideAsync();
registerRootComponent(() => <App services={services} missingSettings={missing} />);
