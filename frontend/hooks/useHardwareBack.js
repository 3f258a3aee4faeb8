import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** While `active`, Android's back button calls `onBack` instead of leaving the screen. */
export default function useHardwareBack(active, onBack) {
    const handleBack = useEffectEvent(onBack);

    useEffect(() => {
        if (!active || Platform.OS !== "android") return undefined;
        const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
            handleBack();
            return true;
        });
        return () => subscription.remove();
    }, [active]);
}
