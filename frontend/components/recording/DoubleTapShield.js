import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

const DOUBLE_TAP_MS = 500;

/** Covers a view that has just appeared. Pause stands where Start was, and Save where Finish was. */
export default function DoubleTapShield() {
    const [isUp, setUp] = useState(true);
    useEffect(() => {
        const timer = setTimeout(() => setUp(false), DOUBLE_TAP_MS);
        return () => clearTimeout(timer);
    }, []);
    return isUp && <View collapsable={false} style={styles.shield} />;
}

const styles = StyleSheet.create({
    shield: { position: "absolute", inset: 0, userSelect: "none" },
});
