import assert from "node:assert/strict";
import { test } from "node:test";
import { dayAxis, numberAxis, slotAxis, valueAxis } from "../../../frontend/components/charts/axes.js";
import { formatDuration, formatNumber } from "../../../shared/units/format.js";

const texts = ({ ticks }) => ticks.map(({ text }) => text).join(" ");
const PLAIN = { format: formatNumber };

test("a value axis spans its values in round steps", () => {
    assert.equal(texts(valueAxis([3, 137], PLAIN)), "0 50 100 150");
    assert.equal(texts(valueAxis([-420, 260], PLAIN)), "−600 −400 −200 0 200 400");
});

test("a pace axis steps by round times, fastest on top", () => {
    const axis = valueAxis([262, 355], { format: formatDuration, isClock: true, inverted: true });
    assert.equal(texts(axis), "4:00 4:30 5:00 5:30 6:00");
    assert.deepEqual([240, 360].map(axis.shareOf), [1, 0]);
});

test("no values, equal values and values closer than the labels can tell still give an axis", () => {
    assert.equal(texts(valueAxis([], PLAIN)), "0 1");
    assert.equal(texts(valueAxis([50, 50], PLAIN)), "48 50 52");
    assert.equal(texts(valueAxis([49.6, 50.3], PLAIN)), "49 50 51");
});

test("axes along the foot label round numbers, days or months, and the last bar", () => {
    assert.equal(texts(numberAxis(0.02, 10.4, PLAIN)), "5 10");
    assert.equal(texts(dayAxis("2026-01-01", "2026-01-31", {})), "1 Jan 11 Jan 21 Jan 31 Jan");
    assert.equal(texts(dayAxis("2024-01-15", "2027-01-15", {})), "Jan 2024 Jan 2025 Jan 2026 Jan 2027");
    assert.equal(dayAxis("2026-01-01", "2026-01-01", {}).shareOf("2026-01-01"), 0.5);
    assert.equal(texts(slotAxis([1, 2, 3, 4, 5, 6], { format: (week) => `Week ${week}` })), "Week 2 Week 4 Week 6");
});
