import { Image } from "expo-image";
import { StyleSheet } from "react-native";

/** Fills its parent. The library's own disk cache is off, since it would outlast a sign-out. */
export default function MediaImage({ uri, fit = "cover" }) {
    return <Image source={{ uri }} contentFit={fit} cachePolicy="memory" alt="" style={StyleSheet.absoluteFill} />;
}
