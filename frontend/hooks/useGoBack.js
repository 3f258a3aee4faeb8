import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

/** Goes back, or to the stack's first screen when a deep link left nothing to go back to. */
export default function useGoBack() {
    const navigation = useNavigation();
    return useCallback(() => {
        if (navigation.canGoBack()) navigation.goBack();
        else navigation.reset({ routes: [{ name: navigation.getState().routeNames[0] }] });
    }, [navigation]);
}
