import assert from "node:assert/strict";
import { test } from "node:test";
import { USUAL_ATHLETE } from "../../../dev/logins.js";
import { inspectFile } from "../../../scripts/inspect-file.js";
import activityDocuments from "../../../shared/activities/activityDocuments.js";
import readWorkoutFile from "../../../shared/files/readWorkoutFile.js";
import sportFromWords from "../../../shared/files/sportFromWords.js";
import { START_AT, eachSecond } from "../../support/fitFiles.js";
import {
    gpxFile,
    gpxPoint,
    gpxTrack,
    routeGpx,
    runGpx,
    tcxActivity,
    tcxFile,
    tcxLap,
    tcxPoint,
} from "../../support/xmlFiles.js";

const read = (content) => readWorkoutFile(Buffer.from(content));
const points = (from, to, options) => eachSecond(from, to, (second) => gpxPoint(second, options));
const RUN_TCX = tcxFile(tcxActivity("Running", tcxLap(0, 45), tcxLap(45, 60, { intensity: "Resting", avgHr: 110 })));

const SPELLINGS = {
    "a byte-order mark": (xml) => `\ufeff${xml}`,
    "leading blanks": (xml) => `\n          ${xml}`,
    "Windows line ends": (xml) => xml.replaceAll("\n", "\r\n"),
    "old Mac line ends": (xml) => xml.replaceAll("\n", "\r"),
    "namespace prefixes": (xml) => xml.replace(/<(\/?)(?:\w+:)?(?=\w)/g, "<$1other:"),
    "UTF-16": (xml) => Buffer.from(`\ufeff${xml.replace("UTF-8", "UTF-16")}`, "utf16le"),
    "Latin-1 accents": (xml) => Buffer.from(xml.replace("UTF-8", "ISO-8859-1"), "latin1"),
    "accents as entities": (xml) => xml.replace(/[äàè]/g, (letter) => `&#${letter.charCodeAt(0)};`),
    "CDATA and comments": (xml) => xml.replace(/<(name|Notes)>([^<]*)/, "<$1><!-- typed --><![CDATA[$2]]>"),
    "padded values": (xml) => xml.replace(/>([^<\n]+)</g, ">\n  $1\n<"),
    "single quotes and spaced attributes": (xml) => xml.replace(/="([^"]*)"/g, " = '$1'"),
    "decimal commas": (xml) => xml.replace(/([>"]\d+)\.(\d+[<"])/g, "$1,$2"),
    "a zone's name after the time": (xml) => xml.replaceAll(".000Z", "+00:00[Europe/Lisbon]"),
    "times without a zone": (xml) => xml.replace(/T([\d:]+)\.000Z/g, " $1"),
};

for (const [name, respell] of Object.entries(SPELLINGS)) {
    test(`GPX and TCX read the same with ${name}`, () => {
        for (const xml of [runGpx(), RUN_TCX]) assert.deepEqual(read(respell(xml)), read(xml));
    });
}

test("a GPX track gives its name, sport and sensors", () => {
    const [{ title, sport, startAt, samples }] = read(runGpx({ name: "Läufchen &amp; &#x1F3C3;" })).activities;
    assert.deepEqual([title, sport, startAt], ["Läufchen & 🏃", "running", START_AT]);
    assert.deepEqual([samples.altitudeM[1], samples.hr[1], samples.cadence[1]], [400.5, 150, 170]);
});

test("case: a start at 22:32:01+02:00 is stored in UTC and counted on its own day", () => {
    const late = ["01", "31"].map((second, step) => gpxPoint(step * 30, { time: `2022-03-27T22:32:${second}+02:00` }));
    const [draft] = read(gpxFile(gpxTrack([late]))).activities;
    const athlete = { ...USUAL_ATHLETE, timeZone: "Asia/Tokyo" };
    const [{ data }] = activityDocuments({ id: "a_1", draft, athlete, now: 0 });
    assert.deepEqual(
        [data.startAt, data.utcOffsetMin, data.day],
        [Date.parse("2022-03-27T20:32:01Z"), 120, "2022-03-27"],
    );
});

test("no distance is counted between segments, and a point stamped 1970 is dropped", async () => {
    const stray = gpxPoint(0, { time: "1970-01-01T00:00:00Z" });
    const { activities } = await inspectFile(
        Buffer.from(gpxFile(gpxTrack([[stray, ...points(0, 50)], points(250, 300)]))),
    );
    const [{ elapsedSec, movingSec, distanceM }] = activities;
    assert.deepEqual([elapsedSec, movingSec, Math.round(distanceM)], [300, 100, 300]);
});

test("tracks of one outing are joined, other days are other activities, and untimed tracks beside them are left", () => {
    const tracks = [points(0, 9, { time: "" }), points(0, 50), points(100, 150), points(90_000, 90_020)];
    const { activities, routes } = read(gpxFile(...tracks.map((track) => gpxTrack([track]))));
    assert.deepEqual([activities.map((draft) => draft.totals.elapsedSec), routes], [[150, 20], []]);
});

test("an untimed track, a track with one time throughout and a timed route are routes", () => {
    const frozen = gpxFile(gpxTrack([points(0, 400, { time: "2024-01-01T00:00:00Z" })]));
    for (const xml of [routeGpx("Loop"), frozen, gpxFile(`<rte>${points(0, 400, { tag: "rtept" }).join("")}</rte>`)]) {
        const { activities, routes } = read(xml);
        assert.deepEqual([activities, routes.map((route) => Math.round(route.distanceM))], [[], [1200]]);
    }
});

test("TCX totals are its laps' sums, with averages weighted by time", () => {
    const [{ totals, laps, samples, choices }] = read(RUN_TCX).activities;
    assert.deepEqual(totals, { movingSec: 60, distanceM: 180, avgHr: 140, elapsedSec: 60 });
    assert.deepEqual(
        laps.map((lap) => `${lap.zone} ${lap.durationSec}`),
        ["interval 45", "recovery 15"],
    );
    assert.deepEqual([samples.hr[5], samples.powerW[5], choices.notes], [150, 250, "Très bien"]);
});

test("TCX legs that follow one another are one activity, and legs on other days are their own", () => {
    const legs = [
        tcxActivity("Biking", tcxLap(0, 60)),
        tcxLap(60, 80, { tag: "Transition" }),
        tcxActivity("Running", tcxLap(80, 120)),
        tcxActivity("Other", tcxLap(172_800, 172_830)),
    ];
    const { activities } = read(tcxFile(`<MultiSportSession>${legs.join("")}</MultiSportSession>`));
    const described = activities.map(
        ({ sport, segments, totals }) => `${sport} ${segments.length} ${totals.elapsedSec}`,
    );
    assert.deepEqual(described, ["multisport 3 120", "other 0 30"]);
});

test("a TCX course is a route", () => {
    const { activities, routes } = read(
        tcxFile(`<Course><Name>Hill</Name>${eachSecond(0, 50, tcxPoint).join("")}</Course>`),
    );
    assert.deepEqual([activities, routes[0].name, Math.round(routes[0].distanceM)], [[], "Hill", 150]);
});

test("XML that is cut short or damaged gives what it holds", () => {
    const damaged = [runGpx().split("08:00:41")[0], runGpx().replace("</trkseg>", ""), `${runGpx()}pt></trk></gpx>`];
    const outcomes = damaged
        .map(read)
        .map(({ activities, isWhole }) => `${isWhole} ${activities[0].totals.elapsedSec}`);
    assert.deepEqual(outcomes, ["false 40", "false 60", "false 60"]);
});

test("a track with a break of five hours is one activity", () => {
    const [draft, ...others] = read(gpxFile(gpxTrack([points(0, 50), points(18_050, 18_100)]))).activities;
    assert.deepEqual([draft.pauses, others], [[{ startSec: 50, endSec: 18_050 }], []]);
});

test("a first fix at the last trip's end, or one far off on the way, adds no distance", async () => {
    const track = [gpxPoint(0, { lat: 48 }), ...points(1, 29), gpxPoint(30, { lat: 46 }), ...points(31, 60)];
    const { activities } = await inspectFile(Buffer.from(gpxFile(gpxTrack([track]))));
    assert.equal(Math.round(activities[0].distanceM), 171);
});

test("a route follows the road that Garmin's planner keeps inside its points", () => {
    const road = '<extensions><gpxx:rpt lat="47.01" lon="8"/><gpxx:rpt lat="47" lon="8"/></extensions>';
    const { routes } = read(gpxFile(`<rte><rtept lat="47" lon="8">${road}</rtept><rtept lat="47" lon="8"/></rte>`));
    assert.equal(Math.round(routes[0].distanceM), 2224);
});

test("a TCX lap with no start, or one in 1970, starts at its first point", () => {
    for (const start of ["", 'StartTime="1970-01-01T00:00:00Z"']) {
        assert.deepEqual(read(RUN_TCX.replace(/StartTime="[^"]*"/, start)), read(RUN_TCX));
    }
});

test("a TCX sport of Other is named by its plan", () => {
    const plan = "<Training><Plan><Name>Open water swimming</Name></Plan></Training>";
    assert.equal(read(tcxFile(tcxActivity("Other", tcxLap(0, 9), plan))).activities[0].sport, "swimming");
});

test("a stated distance far below the recorded one is not believed", async () => {
    const xml = tcxFile(tcxActivity("Running", tcxLap(0, 100).replace(">300<", ">0.3<")));
    assert.equal((await inspectFile(Buffer.from(xml))).activities[0].distanceM, 300);
});

test("what cannot be read with certainty is refused with its cause", () => {
    assert.throws(
        () => read(runGpx().replace("2024-05-04T08:00:07.000Z", "04/05/2024 08:00")),
        /"04\/05\/2024 08:00" where a time/,
    );
    assert.throws(() => read(runGpx().replace("400.5", "400 m")), /"400 m" where a number/);
    assert.throws(() => read(runGpx().replace("</ele>", "</elevation>")), /damaged before anything/);
    assert.throws(() => read("<html><body>Sign in</body></html>"), /not a FIT, GPX or TCX file/);
    assert.throws(() => read(""), /empty/);
});

test("sports are known by the words that apps use for them", () => {
    const words = {
        running: ["trail_running", "VirtualRun", "Morning Run"],
        cycling: ["Biking", "road_biking", "EBikeRide", "Gravel Ride"],
        xcSkiing: ["NordicSki", "cross_country_skiing"],
        paddling: ["Stand Up Paddling", "kayaking", "indoor_rowing"],
        climbing: ["Rock Climb", "bouldering"],
        strength: ["WeightTraining"],
        walking: ["Hike"],
        other: ["AlpineSki", "motorcycling", "floor_climbing", "Brunch", ""],
    };
    for (const [sport, labels] of Object.entries(words)) {
        for (const label of labels) assert.equal(sportFromWords(label).sport, sport, label);
    }
    assert.ok(["EBikeRide", "E-Bike Ride", "EMountainBikeRide"].every((label) => sportFromWords(label).assisted));
});
