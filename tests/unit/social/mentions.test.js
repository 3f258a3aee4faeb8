import assert from "node:assert/strict";
import { test } from "node:test";
import { commentText } from "../../../shared/social/inputs.js";
import {
    completeMention,
    mentionBeingTyped,
    mentionedHandles,
    splitMentions,
} from "../../../shared/social/mentions.js";

test("mentions are found in any case and beside punctuation, but not in an e-mail address", () => {
    const text = "@Ana_B, meet (@carl) and @ana_b. Mail jo@example.com or zoë@example.com 🎉@dee";
    assert.deepEqual(mentionedHandles(text), ["ana_b", "carl", "dee"]);
    assert.equal(
        splitMentions(text)
            .map((piece) => piece.text)
            .join(""),
        text,
    );
});

test("suggestions are asked for only while the caret is in a mention", () => {
    assert.equal(mentionBeingTyped("well done @", 11), "");
    assert.equal(mentionBeingTyped("well done @Zoë again", 14), "Zoë");
    assert.equal(mentionBeingTyped("well done @zoe again", 20), null);
    assert.equal(mentionBeingTyped("jo@exa", 6), null);
});

test("a chosen handle replaces the whole word at the caret", () => {
    assert.deepEqual(completeMention("go @an", 6, "ana_b"), { text: "go @ana_b ", caret: 10 });
    assert.deepEqual(completeMention("go @anx now", 6, "ana_b"), { text: "go @ana_b now", caret: 10 });
});

test("a comment has 1 to 1,000 characters and at most 10 mentions", () => {
    const problemWith = (text) => commentText.safeParse(text).error?.issues[0].message;
    const mentioning = (count) => Array.from({ length: count }, (_, index) => `@runner${index}`).join(" ");
    assert.equal(problemWith("a".repeat(1000)), undefined);
    assert.equal(problemWith(mentioning(10)), undefined);
    assert.match(problemWith("a".repeat(1001)), /at most 1,000 characters/);
    assert.match(problemWith(mentioning(11)), /at most 10 athletes/);
    assert.match(problemWith(" \n"), /Write something/);
});
