// Renders every screen with React Native's own components, on the demo data, with the phone's map and date picker.
import { act, render, screen } from "@testing-library/react-native";
import App from "../../App.js";
import { navigationRef, openPage } from "../../frontend/navigation/navigationRef.js";
import routesByPhase from "../../frontend/navigation/routes.js";
import tabs from "../../frontend/navigation/tabs.js";
import readFirebaseSettings from "../../frontend/services/device/readFirebaseSettings.js";
import { PHASE } from "../../frontend/state/sessionStore.js";
import visitsOf from "../support/demoScreens.js";
import { demoDatabase, servicesFor } from "./support/demoPhone.js";

jest.mock("../../backend/data/watchSource.js", () => require("./support/demoServer.js").watchSource);
jest.mock("../../backend/data/fetchRows.js", () => require("./support/demoServer.js").fetchSource);
jest.mock("../../backend/data/fetchDocument.js", () => require("./support/demoServer.js").fetchSource);
jest.mock("../../backend/data/callFunction.js", () => () => new Promise(() => {}));
jest.mock("firebase/auth", () => ({ onAuthStateChanged: require("./support/demoServer.js").onAuthStateChanged }));
jest.mock("firebase/firestore", () => ({ doc: () => null, onSnapshot: () => () => null, updateDoc: async () => null }));
jest.mock("firebase/firestore/lite", () => ({
    doc: (db, path) => path,
    getDoc: (path) =>
        require("./support/demoServer.js")
            .fetchSource(path)
            .then((data) => ({ data: () => data })),
}));

const { demo } = demoDatabase;
let errors;

beforeEach(() => {
    jest.useFakeTimers({ now: Date.now() });
    errors = jest
        .spyOn(console, "error")
        .mockImplementation(() => null)
        .mockClear();
});

async function settle() {
    for (let round = 0; round < 4; round++) await act(() => jest.advanceTimersByTimeAsync(50));
}

async function openApp(uid) {
    render(<App services={servicesFor(uid)} />);
    await settle();
}

async function expectToOpen(name, go) {
    act(go);
    await settle();
    expect(navigationRef.getCurrentRoute().name).toBe(name);
    expect({
        name,
        errors: errors.mock.calls.map((call) => call.map((part) => String(part?.stack ?? part).slice(0, 600))),
    }).toEqual({ name, errors: [] });
}

const open = (name, params) => () => navigationRef.resetRoot({ routes: [{ name, params }] });

test.each([
    [PHASE.signedOut, null],
    [PHASE.onboarding, "newcomer"],
])("the %s screens render", async (phase, uid) => {
    await openApp(uid);
    for (const { name } of routesByPhase[phase]) await expectToOpen(name, open(name));
});

describe.each(["athlete", "coach"])("as the demo %s", (who) => {
    beforeEach(() => openApp(demo[who].id));

    test.each(tabs.flatMap(({ name, pageOrder }) => pageOrder.map((page) => [page, name])))(
        "the %s page renders",
        (page, tab) => expectToOpen(tab, () => openPage(tab, page)),
    );

    test("every stacked screen renders", async () => {
        for (const route of routesByPhase[PHASE.ready].filter(({ path }) => path)) {
            for (const params of visitsOf(route, demoDatabase, demo[who]))
                await expectToOpen(route.name, open(route.name, params));
        }
    });
});

test("a build without a Firebase project names the missing settings", async () => {
    render(<App services={null} missingSettings={readFirebaseSettings().missing} />);
    await settle();
    expect(screen.getByText(/EXPO_PUBLIC_FIREBASE_API_KEY\s+EXPO_PUBLIC_FIREBASE_PROJECT_ID/)).toBeOnTheScreen();
});
