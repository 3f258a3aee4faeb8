import { createNavigationContainerRef } from "@react-navigation/native";

export const navigationRef = createNavigationContainerRef();

/** Returns to the footer's tabs and shows one of their pages: `openPage("Feed")`, `openPage("Progress", "Log")`. */
export function openPage(tab, page) {
    if (!navigationRef.isReady()) return;
    navigationRef.navigate("Home", { screen: tab, params: page && { page: page.toLowerCase() } }, { pop: true });
}
