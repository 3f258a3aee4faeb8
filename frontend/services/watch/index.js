// A health store has a `name`, `isAvailable()`, `requestAccess()`, and `openSettings()` if it tells of refusals.
// Its `open()` gives a reader:
//
//     kinds, refusedKinds               what it can read, and what the athlete has withheld
//     readChanges(kind, mark, since)    `{ items, mark, hasMore }`: a page of what was written since an earlier mark.
//                                       A workout is `{ externalId, read() }`, and anything else `{ from, to }`
//     readSamples(kind, { from, to })   `[{ from, to, value, origin }]`
import * as healthKit from "@kingstinct/react-native-healthkit";
import { Platform } from "react-native";
import * as healthConnect from "react-native-health-connect";
import askConsent from "./askConsent.js";
import createAppleHealth from "./createAppleHealth.js";
import createHealthConnect from "./createHealthConnect.js";

const name = process.env.EXPO_PUBLIC_WATCH_PLATFORM_NAME;

export default {
    watchPlatform: name ? { name, askConsent } : null,
    healthStore: Platform.select({
        ios: createAppleHealth(healthKit),
        android: createHealthConnect(healthConnect),
    }),
};
