import { readFileSync, readdirSync } from "node:fs";
import { fromRoot } from "../../scripts/lib/paths.js";
import visitsOf from "./demoScreens.js";

const FOLDER = "frontend/navigation/features";
const BEFORE_SIGN_IN = ["SignIn", "SignUp", "ResetPassword", "Onboarding"];
const FOOTER_PAGES = {
    Feed: "/",
    Progress: "/progress",
    Log: "/progress/log",
    Races: "/progress/races",
    Recovery: "/health",
    Nutrition: "/health/nutrition",
    Insights: "/coach",
    Workouts: "/coach/workouts",
    Athletes: "/coach/athletes",
};

// The registries import React Native, which Node cannot load, so they are read as text.
const routes = readdirSync(fromRoot(FOLDER))
    .map((file) => readFileSync(fromRoot(FOLDER, file), "utf8"))
    .flatMap((text) => [...text.matchAll(/name: "(?<name>\w+)",[^{}]*?path: "(?<path>[^"]*)"/g)])
    .map(({ groups }) => groups)
    .filter(({ name }) => !BEFORE_SIGN_IN.includes(name));

/** Screen name → a link that opens it on the demo data, for every screen of a signed-in `viewer`. */
export default function deepLinks(database, viewer) {
    const linkOf = (route) => {
        const [params] = visitsOf(route, database, viewer);
        return `/${route.path.replace(/:(\w+)\??/g, (_, key) => params[key])}`;
    };
    return { ...FOOTER_PAGES, ...Object.fromEntries(routes.map((route) => [route.name, linkOf(route)])) };
}
