import { Platform, Vibration } from "react-native";

// Android reads a pattern as waits and buzzes in turn; iOS reads only waits, and its buzz has a fixed length.
const TWICE = Platform.select({ android: [0, 400, 200, 400], default: [0, 600] });

// Unlike haptics, this is felt in a pocket and works with the screen locked.
export default { buzz: () => Vibration.vibrate(TWICE) };
