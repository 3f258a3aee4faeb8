import AsyncStorage from "@react-native-async-storage/async-storage";
import { refuseWhenDiskFull } from "./deviceState.js";

// Android cannot read back a larger value. The browser's own quota is close to Android's 6 MB in all.
const LARGEST_VALUE = 2_000_000;

export default {
    ...AsyncStorage,
    async setItem(key, value) {
        refuseWhenDiskFull();
        if (value.length > LARGEST_VALUE) throw new Error("Row too big to fit into CursorWindow");
        await AsyncStorage.setItem(key, value);
    },
};
