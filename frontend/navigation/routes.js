import OutboxScreen from "../screens/shell/OutboxScreen.js";
import { PHASE } from "../state/sessionStore.js";
import features from "./features/index.js";
import HomeTabs from "./HomeTabs.js";
import tabs from "./tabs.js";

const collect = (kind) => features.flatMap((feature) => feature[kind] ?? []);

/** The stack of each phase of the session. It opens on its first route. */
export default {
    [PHASE.signedOut]: collect("signedOutRoutes"),
    [PHASE.onboarding]: collect("onboardingRoutes"),
    [PHASE.ready]: [
        { name: "Home", component: HomeTabs, screens: Object.fromEntries(tabs.map(({ name, path }) => [name, path])) },
        { name: "Outbox", component: OutboxScreen, path: "outbox" },
        ...collect("routes"),
    ],
};
