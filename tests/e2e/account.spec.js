import { DEMO_PASSWORD, USUAL_ATHLETE } from "../../dev/logins.js";
import { DEMO_SETTINGS } from "../../dev/project.js";
import readDocument from "../../functions/src/common/readDocument.js";
import { expect, openAs, setAirplaneMode, shoot, test } from "../support/browser.js";
import { button, field, press } from "../support/controls.js";
import { callAs, liveContext, uniqueName } from "../support/server.js";

const EMPTY_FEED = "Follow athletes or record your first activity.";
// Chromium logs every refusal by the Auth server.
const REFUSAL = /status of 400/;

const notice = (page, words) => page.getByRole("alert").filter({ hasText: words });
const stored = (path) => expect.poll(() => readDocument(liveContext.db, path));

async function submitCredentials(page, email, password, action) {
    await expect(button(page, action)).toBeVisible();
    await field(page, "E-mail").fill(email);
    await field(page, "Password").fill(password);
    await press(page, action);
}

async function continueFrom(page, step) {
    await shoot(page, `onboarding-${step}`);
    await press(page, "Continue");
}

test("acceptance 1: a new account signs up, onboards and sees the empty Feed", async ({ page, athlete: other }) => {
    const handle = uniqueName();
    await page.goto("/");
    await press(page, "Create an account");
    await submitCredentials(page, "nobody", "short", "Create account");
    await expect(notice(page, "Enter an e-mail address")).toBeVisible();
    await expect(notice(page, "Use at least 8 characters.")).toBeVisible();
    await shoot(page, "sign-up");
    await submitCredentials(page, ` ${handle}@Tercet.example `, DEMO_PASSWORD, "Create account");

    await field(page, "Name").fill("New Athlete");
    await field(page, "Handle").fill(other.handle);
    await expect(notice(page, `@${other.handle} is taken`)).toBeVisible();
    await field(page, "Handle").fill(`@${handle.toUpperCase()}`);
    await expect(page.getByText(`@${handle} is available.`)).toBeVisible();
    await continueFrom(page, 1);

    await page.getByRole("checkbox", { name: "Running" }).check();
    await page.getByRole("checkbox", { name: "Climbing" }).check();
    await continueFrom(page, 2);

    await page.getByRole("button", { name: "Time zone" }).click();
    await page.getByRole("searchbox").fill("são paulo");
    await shoot(page, "time-zones");
    await page.getByRole("dialog").getByRole("button", { name: "Sao Paulo" }).click();
    await continueFrom(page, 3);

    await field(page, "Weight").fill("72,6");
    await press(page, "Back");
    await page.getByRole("radio", { name: "Imperial" }).check();
    await press(page, "Continue");
    await expect(field(page, "Weight")).toHaveValue("160.1");
    await field(page, "Height").fill("5'11");
    await field(page, "Date of birth").fill("1990-05-01");
    await page.getByRole("radio", { name: "Female" }).check();
    await continueFrom(page, 4);

    await field(page, "Maximum heart rate").fill("191");
    await expect(page.getByText("Estimate", { exact: true })).toHaveCount(2);
    await press(page, "Explain Resting heart rate");
    const tooltip = page.getByRole("dialog", { name: "Resting heart rate" });
    await expect(tooltip).toContainText("Your pulse when you are fully at rest.");
    await press(tooltip, "Close");
    await shoot(page, "onboarding-5");
    await press(page, "Finish");
    await expect(page.getByRole("heading", { name: "Connect your watch" })).toBeVisible();
    await expect(button(page, "Connect")).toHaveCount(2);
    await shoot(page, "onboarding-watch");
    await press(page, "Not now");

    await expect(page.getByText(EMPTY_FEED)).toBeVisible();
    const { uid } = await liveContext.auth.getUserByEmail(`${handle}@tercet.example`);
    await stored(`users/${uid}`).toMatchObject({
        sports: ["running", "climbing"],
        units: "imperial",
        timeZone: "America/Sao_Paulo",
        weightKg: 72.6,
        heightCm: 180.34,
        hrMax: 191,
        estimated: ["hrRest", "ftpW"],
        defaultVisibility: "followers",
    });
});

test("a wrong password is named, a reset link is sent, and a sign-in outlasts an offline restart", async ({
    page,
    athlete,
    consoleErrors,
}) => {
    consoleErrors.allow(REFUSAL);
    await page.goto("/");
    await submitCredentials(page, athlete.email, "not the password", "Sign in");
    await expect(notice(page, "Wrong e-mail or password.")).toBeVisible();
    await shoot(page, "sign-in-refused");

    await press(page, "Forgot password?");
    await press(page, "Send link");
    await expect(page.getByText("Check your inbox")).toBeVisible();
    await shoot(page, "reset-sent");
    const sent = await fetch(
        `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/emulator/v1/projects/${DEMO_SETTINGS.projectId}/oobCodes`,
    );
    expect((await sent.json()).oobCodes).toContainEqual(
        expect.objectContaining({ email: athlete.email, requestType: "PASSWORD_RESET" }),
    );

    await press(page, "Back to sign-in");
    await submitCredentials(page, athlete.email, DEMO_PASSWORD, "Sign in");
    await expect(page.getByText(EMPTY_FEED)).toBeVisible();
    await setAirplaneMode(page, true);
    await page.goto("/settings");
    await expect(page.getByText(athlete.email)).toBeVisible();
    await expect(page.getByRole("status").filter({ hasText: "You are offline" })).toBeVisible();
});

test("third-party sign-in can fail or be cancelled, and confirms a deletion only for its own account", async ({
    page,
    consoleErrors,
}) => {
    consoleErrors.allow(REFUSAL);
    const handle = uniqueName();
    const email = `${handle}@tercet.example`;
    const consent = page.getByRole("dialog", { name: "Demo ID" });
    async function answer(choice, account = email) {
        await page.getByRole("button", { name: "with Demo ID" }).click();
        await consent.getByRole("textbox").fill(account);
        await press(consent, choice);
    }

    await page.goto("/");
    await answer("Simulate a failure");
    await expect(notice(page, "Demo ID could not sign you in.")).toBeVisible();
    await answer("Cancel");
    await expect(page.getByRole("alert")).toHaveCount(0);
    await answer("Allow");
    await expect(field(page, "Name")).toHaveValue("Demo Newcomer");

    const { uid } = await liveContext.auth.getUserByEmail(email);
    await callAs(liveContext, uid, "createAccount", { ...USUAL_ATHLETE, displayName: "Demo Newcomer", handle });
    await expect(page.getByText(EMPTY_FEED)).toBeVisible();
    await page.goto("/settings/delete-account");
    await answer("Allow", `other-${email}`);
    await expect(notice(page, "That is a different account")).toBeVisible();
    await answer("Allow");
    await press(page, "Delete for good");
    await stored(`users/${uid}`).toBeNull();
});

test("profile and settings are saved, and signing out warns of what is unsent", async ({ page, athlete }) => {
    const profile = { displayName: "Test Athlete With An Unusually Long Family Name", handle: uniqueName() };
    await openAs(page, athlete, "/settings");
    await page.getByRole("button", { name: "Edit profile" }).click();
    await field(page, "Name").fill(profile.displayName);
    await field(page, "Handle").fill(profile.handle);
    await field(page, "Threshold power (FTP)").fill("");
    await press(page, "Back");
    await press(page, "Keep editing");
    await shoot(page, "edit-profile", { tall: true });
    await press(page, "Save");
    await stored(`profiles/${athlete.id}`).toMatchObject(profile);

    await page.getByRole("button", { name: "Default visibility" }).click();
    await shoot(page, "default-visibility");
    await page.getByRole("button", { name: "Only me" }).click();
    await stored(`users/${athlete.id}`).toMatchObject({ defaultVisibility: "private", ftpW: 188, estimated: ["ftpW"] });
    await expect(page.getByText("Up to date")).toBeVisible();
    await shoot(page, "settings", { tall: true });

    await setAirplaneMode(page, true);
    await page.getByRole("radio", { name: "Imperial" }).click();
    await expect(page.getByText("1 waiting")).toBeVisible();
    await press(page, "Sign out");
    await shoot(page, "sign-out");
    await button(page.getByRole("alertdialog", { name: "1 entry is not sent yet" }), "Sign out anyway").click();
    await expect(button(page, "Sign in")).toBeVisible();
    await setAirplaneMode(page, false);
    await submitCredentials(page, athlete.email, DEMO_PASSWORD, "Sign in");
    await stored(`users/${athlete.id}`).toMatchObject({ units: "imperial" });
});

test("deleting the account takes the password and a confirmation", async ({ page, athlete, consoleErrors }) => {
    consoleErrors.allow(REFUSAL);
    await openAs(page, athlete, "/settings");
    await press(page, "Delete account");
    await field(page, "Password").fill("not the password");
    await press(page, "Delete my account");
    await expect(notice(page, "Wrong password.")).toBeVisible();
    await shoot(page, "delete-account");

    await field(page, "Password").fill(DEMO_PASSWORD);
    await press(page, "Delete my account");
    await press(page, "Delete for good");
    await expect(notice(page, "Your account has been deleted")).toBeVisible();
    await expect(button(page, "Sign in")).toBeVisible();
    await stored(`users/${athlete.id}`).toBeNull();
    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(athlete.id);
});
