import {
    ImpactFeedbackStyle,
    NotificationFeedbackType,
    impactAsync,
    notificationAsync,
    selectionAsync,
} from "expo-haptics";

const EFFECTS = {
    select: () => selectionAsync(),
    light: () => impactAsync(ImpactFeedbackStyle.Light),
    heavy: () => impactAsync(ImpactFeedbackStyle.Heavy),
    success: () => notificationAsync(NotificationFeedbackType.Success),
    warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

/** Plays "select", "light", "heavy", "success" or "warning". */
export async function haptic(kind) {
    try {
        await EFFECTS[kind]();
    } catch {
        // A phone without a motor just stays still.
    }
}
