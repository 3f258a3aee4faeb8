import assert from "node:assert/strict";
import { test } from "node:test";
import { matchesSearch, queryTerm, searchTerms } from "../../../shared/text/searchTerms.js";

const TITLE = "Zürich Seeüberquerungsschwimmen, Бег";

test("a search ignores case, accents, spaces and the order of words", () => {
    for (const typed of [" zur", "ZÜRICH", "seeuberquerungsschw", "бег züri"]) {
        assert.ok(searchTerms(TITLE).includes(queryTerm(typed)) && matchesSearch(TITLE, typed), typed);
    }
});

test("every typed word must match, and punctuation alone asks for nothing", () => {
    assert.equal(matchesSearch(TITLE, "zurich run"), false);
    assert.equal(queryTerm(" @! "), null);
});
