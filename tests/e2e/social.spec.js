import { expect, openAs, shoot, test } from "../support/browser.js";
import { button, press } from "../support/controls.js";
import { liveContext as server, newAthlete, uniqueName } from "../support/server.js";
import { addRun, follow } from "../support/social.js";

const agree = (page, label) => button(page.getByRole("alertdialog"), label).click();

test("an athlete is found, asked, approves, and later blocks their follower", async ({ page, otherPage, athlete }) => {
    const friend = await newAthlete(server, { displayName: "Test Friend" });
    await addRun(server, friend, { title: "Harbour run" });
    await Promise.all([openAs(page, athlete), openAs(otherPage, friend)]);
    await expect(page.getByText("Follow athletes or record your first activity.")).toBeVisible();
    await expect(otherPage.getByRole("article")).toBeVisible();
    await otherPage.evaluate(() => globalThis.standIns.relayInbox());
    await shoot(page, "feed-empty");

    await press(page, "Find athletes");
    await expect(page.getByText("Most followed")).toBeVisible();
    await page.getByRole("searchbox").fill(`@${friend.handle.toUpperCase()}`);
    await expect(page.getByText("Most followed")).toBeHidden();
    await press(page, "Follow");
    await expect(button(page, "Requested")).toBeVisible();

    await expect(otherPage.getByRole("status")).toHaveText("Test Athlete asked to follow you");
    await press(otherPage, "Dismiss");
    await press(otherPage, "Inbox, 1 new");
    await press(otherPage, "Approve");
    await expect(button(page, "Following")).toBeVisible();
    await press(page, "Back");
    await expect(page.getByRole("article", { name: "Harbour run" })).toBeVisible();

    await otherPage.getByRole("listitem").getByText("started following you").click();
    await press(otherPage, "Options");
    await press(otherPage, "Block");
    await agree(otherPage, "Block");
    await expect(otherPage.getByText("You blocked Test Athlete")).toBeVisible();
    await expect(page.getByRole("article")).toHaveCount(0);
    await shoot(otherPage, "profile-blocked");
});

test("a comment with a mention arrives live, is liked, and is removed by the owner", async ({
    page,
    otherPage,
    athlete,
}) => {
    const friend = await newAthlete(server, { displayName: "Test Friend" });
    await follow(server, athlete, friend);
    await addRun(server, friend, { title: "Harbour run" });
    await Promise.all([openAs(page, athlete), openAs(otherPage, friend, "/inbox")]);

    await press(page, "0 comments");
    const [sheet, otherSheet] = [page, otherPage].map((phone) => phone.getByRole("dialog", { name: "Comments" }));
    await sheet.getByRole("textbox").fill("a".repeat(1001));
    await expect(sheet.getByRole("alert")).toHaveText("A comment can have at most 1,000 characters.");
    await sheet.getByRole("textbox").fill("Strong finish @fri");
    await sheet.getByRole("button", { name: `@${friend.handle}` }).click();
    await press(sheet, "Post comment");
    await expect(sheet.getByRole("link", { name: `@${friend.handle}` })).toBeVisible();

    await otherPage.getByText("mentioned you on Harbour run").click();
    await press(otherSheet, "Like");
    await press(sheet, "1 like");
    const likers = page.getByRole("dialog", { name: "Liked by" });
    await expect(likers.getByRole("listitem")).toHaveText([/Test Friend/]);
    await press(likers, "Close");

    await sheet.getByRole("link", { name: `@${friend.handle}` }).click();
    await expect(page.getByRole("heading", { name: "Test Friend" })).toBeVisible();
    await expect(button(page, "1 comment")).toBeVisible();

    await press(otherSheet, "Comment options");
    await press(otherPage, "Delete comment");
    await agree(otherPage, "Delete");
    await expect(otherSheet).toContainText("No comments yet");
    await expect(button(page, "0 comments")).toBeVisible();
});

test("a club is created, found and joined, and a new challenge counts an earlier run", async ({
    page,
    otherPage,
    athlete,
}) => {
    const friend = await newAthlete(server, { displayName: "Test Friend", units: "imperial" });
    await Promise.all([addRun(server, athlete), addRun(server, friend, { distanceM: 16_100 })]);
    await Promise.all([openAs(page, athlete, "/clubs"), openAs(otherPage, friend, "/clubs")]);
    const name = `Harriers ${uniqueName()}`;

    await press(page, "New club");
    await page.getByRole("textbox", { name: "Name" }).fill(name);
    await press(page, "Create club");

    await otherPage.getByRole("searchbox").fill(name);
    await expect(otherPage.getByText("Your clubs")).toBeHidden();
    await otherPage.getByRole("button", { name }).click();
    await expect(otherPage.getByText("Join to see the ranking")).toBeVisible();
    await press(otherPage, "Join club");
    await expect(otherPage.getByRole("listitem")).toHaveText([/1 h 21 min/, /25 min/]);
    await otherPage.getByRole("radio", { name: "Distance" }).click();
    await expect(otherPage.getByRole("listitem")).toHaveText([
        /^1.*Test Friend.*10\.0 mi/,
        /^2.*Test Athlete.*3\.1 mi/,
    ]);

    await press(page, "Options");
    await press(page, "Leave club");
    await agree(page, "Leave");
    await expect(otherPage.getByRole("button", { name: /1 member.*Run by Test Friend/ })).toBeVisible();

    await page.getByRole("tab", { name: "Challenges" }).click();
    await press(page, "New challenge");
    await page.getByRole("textbox", { name: "Name" }).fill("Twelve and a half");
    await page.getByRole("textbox", { name: "Target" }).fill("12,5");
    await press(page, "Create challenge");
    await expect(page.getByRole("region", { name: "Your progress" })).toHaveText(/40 %.*5\.0 km.*7\.5 km/);
});
