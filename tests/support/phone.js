// Chromium as a phone, for browser tests and benchmarks.
import { deleteApp } from "firebase/app";
import { ports } from "../../dev/functions/createDevContext.js";
import { DEMO_SETTINGS } from "../../dev/project.js";
import { findChromium } from "../../scripts/lib/prerequisites.js";
import { signedInClient } from "./client.js";

export const LAUNCH_OPTIONS = {
    executablePath: findChromium(),
    args: [
        "--disable-background-networking",
        "--disable-component-update",
        "--disable-sync",
        "--disable-quic",
        "--disable-gpu",
    ],
};

export const PHONE = {
    baseURL: process.env.TERCET_APP_URL,
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: "UTC",
};

export async function pointAtEmulators(context) {
    await context.addInitScript(`globalThis.TERCET_PORTS = ${JSON.stringify(ports)}`);
    // A development build looks for the bundler's sockets, which a static server lacks.
    await context.routeWebSocket(/\/(hot|message)$/, () => null);
}

export async function openBlankPage(page) {
    await page.route(
        "**/blank",
        (route) => route.fulfill({ contentType: "text/html", body: '<link rel="icon" href="data:,">' }),
        { times: 1 },
    );
    await page.goto("/blank");
}

/** Opens a deep link on a phone on which the athlete is already signed in. */
export async function openAs(page, athlete, path = "/") {
    const { app, auth } = await signedInClient(athlete);
    const stored = [`firebase:authUser:${DEMO_SETTINGS.apiKey}:[DEFAULT]`, JSON.stringify(auth.currentUser)];
    await deleteApp(app);
    await openBlankPage(page);
    await page.evaluate((entry) => localStorage.setItem(...entry), stored);
    await page.goto(path);
}

/** Opens a deep link in the running app, without a restart. */
export const followLink = (page, path) =>
    page.evaluate((to) => {
        history.pushState(null, "", to);
        dispatchEvent(new PopStateEvent("popstate"));
    }, path);

export const setAirplaneMode = (page, on) => page.evaluate((value) => globalThis.standIns.setAirplaneMode(value), on);

/** Presses one of the footer's five buttons, and then one of its page tabs if named. */
export async function openTab(page, tab, pageTab) {
    await page.getByRole("navigation", { name: "Main" }).getByRole("button", { name: tab, exact: true }).click();
    if (pageTab) await page.getByRole("tab", { name: pageTab, exact: true }).click();
}
