import { Linking } from "react-native";

export default { open: () => Linking.openSettings() };
