import { Platform } from "react-native";

import PhoneMap from "./PhoneMap.js";

// Google's map crashes the app without a key. Given no map view, TrackMap draws its own.
const hasMap = Platform.OS !== "android" || Boolean(process.env.EXPO_PUBLIC_ANDROID_MAPS_KEY);

export default { MapView: hasMap ? PhoneMap : null };
