import { Platform } from "react-native";

// Required, not imported: several of the phone's libraries throw when they load in a browser.
if (Platform.OS === "web") require("./browser/index.js");
else require("./phone.js");
