import { DAY_MS } from "../../shared/time/days.js";
import { expect, openAs, setAirplaneMode, shoot, test } from "../support/browser.js";
import { liveContext as server, newAthlete } from "../support/server.js";
import { addRun, follow, giveKudos } from "../support/social.js";

const daysAgo = (days) => Date.now() - days * DAY_MS;

async function newFriendOf(athlete) {
    const friend = await newAthlete(server, { displayName: "Test Friend" });
    await follow(server, athlete, friend);
    return friend;
}

test("acceptance 6: an activity that is set to private is absent from a follower's feed", async ({
    page,
    otherPage,
    athlete,
}) => {
    const friend = await newFriendOf(athlete);
    await addRun(server, friend, { title: "Open run", startAt: daysAgo(2) });
    const { id } = await addRun(server, friend, { title: "Quiet run", startAt: daysAgo(1) });
    await Promise.all([openAs(page, athlete), openAs(otherPage, friend, `/activities/${id}/edit`)]);
    await expect(page.getByRole("article")).toHaveText([/Quiet run/, /Open run/]);

    await otherPage.getByRole("radio", { name: "Only me" }).click();
    await otherPage.getByRole("button", { name: /^Save/ }).click();
    await expect(page.getByRole("article")).toHaveText([/Open run/]);
    await expect(otherPage.getByRole("article")).toHaveText([/Quiet run/, /Open run/]);

    await setAirplaneMode(page, true);
    await page.reload();
    await expect(page.getByText("You are offline")).toBeVisible();
    await expect(page.getByRole("article")).toHaveText([/Test Friend.*Open run/]);
});

test("acceptance 8: sorted by reactions, the activity with 5 kudos comes before the one with 1", async ({
    page,
    athlete,
}) => {
    const friend = await newFriendOf(athlete);
    const fans = await Promise.all(
        [1, 2, 3, 4].map((number) => newAthlete(server, { displayName: `Test Fan ${number}` })),
    );
    const popular = await addRun(server, friend, { title: "Popular run", startAt: daysAgo(10) });
    await giveKudos(server, friend, await addRun(server, athlete, { title: "Recent run", startAt: daysAgo(1) }));
    await Promise.all(fans.map((fan) => giveKudos(server, fan, popular)));
    await openAs(page, athlete);
    const cards = page.getByRole("article");
    await expect(cards).toHaveText([/Recent run.*1 kudos/, /Popular run.*4 kudos/]);

    await setAirplaneMode(page, true);
    await cards.last().getByRole("button", { name: "Give kudos" }).click({ clickCount: 3 });
    await expect(cards.last()).toContainText("5 kudos");
    await setAirplaneMode(page, false);
    await expect.poll(async () => (await server.db.doc(`activities/${popular.id}`).get()).get("reactionCount")).toBe(5);

    await page.getByRole("button", { name: "Sort: Newest first" }).click();
    await shoot(page, "feed-sort");
    await page.getByRole("radio", { name: "Most reactions" }).click();
    await expect(cards).toHaveText([/Popular run.*5 kudos/, /Recent run.*1 kudos/]);

    await page.getByRole("button", { name: "5 kudos" }).click();
    const givers = page.getByRole("dialog", { name: "Kudos" });
    await expect(givers.getByRole("listitem")).toHaveCount(5);
    await shoot(page, "feed-kudos");
    await givers.getByRole("button", { name: "Close" }).click();

    await page.getByRole("radio", { name: "7 days" }).click();
    await expect(cards).toHaveText([/Recent run/]);
});

test("the Feed scrolls past a malformed activity to the end of its second page", async ({
    page,
    athlete,
    consoleErrors,
}) => {
    consoleErrors.allow(/TypeError/);
    const friend = await newFriendOf(athlete);
    const { id, ...run } = await addRun(server, friend, { title: "Oldest run", startAt: daysAgo(30) });
    const addCopy = (days, fields) =>
        server.db
            .doc(`activities/${id}-${days}`)
            .set({ ...run, title: "Later run", startAt: daysAgo(days), ...fields });
    await Promise.all(Array.from({ length: 21 }, (_, index) => addCopy(index + 2)));
    await addCopy(1, { hasTrack: true, legs: [null] });
    await openAs(page, athlete);
    await expect(page.getByText("An activity can't be shown.")).toBeVisible();

    await expect(async () => {
        await page.getByRole("feed").evaluate((list) => (list.scrollTop += 600));
        await expect(page.getByRole("article", { name: "Oldest run" })).toBeInViewport({ timeout: 200 });
    }).toPass({ intervals: [100], timeout: 30_000 });
});
