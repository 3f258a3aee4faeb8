import assert from "node:assert/strict";
import { test } from "node:test";
import { zipSync } from "fflate";
import Papa from "papaparse";
import stravaDate from "../../../shared/files/lists/stravaDate.js";
import sportInEnglish from "../../../shared/files/lists/stravaSports.js";
import withListing from "../../../shared/files/lists/withListing.js";
import { runFit } from "../../support/fitFiles.js";
import readPicked from "../../support/readPicked.js";

const RUN = runFit({ seconds: 20 });
const EVENING = "2024-08-04T20:05:09.000Z";

// The headings for id, date, name, type, description, elapsed time, distance and moving time; a date; a ride; a swim.
const LANGUAGES = {
    English:
        "Activity ID|Activity Date|Activity Name|Activity Type|Activity Description|Elapsed Time|Distance|Moving Time|Aug 4, 2024, 8:05:09\u202fPM|Ride|Swim",
    German: "Aktivitäts-ID|Aktivitätsdatum|Name der Aktivität|Aktivitätsart|Aktivitätsbeschreibung|Verstrichene Zeit|Distanz|Bewegungszeit|04.08.2024, 20:05:09|Radfahrt|Schwimmen",
    French: "ID de l'activité|Date de l'activité|Nom de l'activité|Type d'activité|Description de l'activité|Temps écoulé|Distance|Durée de déplacement|4 août 2024 à 20:05:09|Vélo|Natation",
    Spanish:
        "Id. de actividad|Fecha de la actividad|Nombre de la actividad|Tipo de actividad|Descripción de la actividad|Tiempo transcurrido|Distancia|Tiempo en movimiento|4 ago 2024, 8:05:09\u202fp.m.|Vuelta ciclista|Natación",
    Italian:
        "ID attività|Data dell’attività|Nome attività|Tipo attività|Descrizione dell’attività|Tempo trascorso|Distanza|Tempo in movimento|4 ago 2024, 20:05:09|Ciclismo|Nuotata",
    Dutch: "Activiteits-ID|Datum van activiteit|Naam activiteit|Activiteitstype|Beschrijving van activiteit|Verstreken tijd|Afstand|Beweegtijd|4 aug. 2024 20:05:09|Fietsrit|Zwemmen",
    Portuguese:
        "ID da atividade|Data da atividade|Nome da atividade|Tipo de atividade|Descrição da atividade|Tempo decorrido|Distância|Tempo de movimentação|4 de ago. de 2024, 20:05:09|Pedalada|Natação",
    Russian:
        "ID физической активности|Дата тренировки|Название тренировки|Тип активности|Описание физической активности|Общее время|Дистанция|Время в движении|4 авг. 2024 г., 20:05:09|Велосипед|Плавание",
    Japanese:
        "アクティビティID|アクティビティ実行日|アクティビティ名|アクティビティタイプ|アクティビティの説明|経過時間|距離|移動時間|2024/08/04 20:05:09|ライド|水泳",
    Chinese: "活动 ID|活动日期|活动名称|活动类型|活动描述|全程耗时|距离|移动时间|2024年8月4日 下午8:05:09|骑行|游泳",
};

/** A ride with a file, and a swim and a ride that were typed in. */
function tableIn(language) {
    const [id, date, name, type, notes, elapsed, distance, moving, when, ride, swim] = LANGUAGES[language].split("|");
    const [swum, ridden] = language === "English" ? ["1,500", "0.80"] : ["1.500", "0,80"];
    return [
        [id, date, name, type, notes, elapsed, distance, "File", elapsed, moving, distance],
        ["7", when, "To work", ride, "Wet,\nbut quick", "20", "0", "activities/70.fit", "20.0", "20.0", "0.0"],
        ["8", when, "Masters", swim, "Hard set", "1800", swum, "", "1800.0", "1700.0", "1500.0"],
        ["9", when, "Half a mile", ride, "", "25200", ridden, "", "", "25200.0", "804.672"],
    ];
}

const CLEAN = [
    ["To work", "cycling", "Wet,\nbut quick"],
    ["Masters", "swimming", "Hard set", "strava-8", EVENING, { elapsedSec: 1800, movingSec: 1700, distanceM: 1500 }],
    ["Half a mile", "cycling", "", "strava-9", EVENING, { elapsedSec: 25_200, movingSec: 25_200, distanceM: 804.672 }],
];

function outcomeOf({ name, error, draft: typed, contents, listed }) {
    if (error) return `${name}: ${error.message}`;
    const draft = typed ?? withListing(contents.activities[0], listed(contents.activities[0]) ?? {});
    const told = [draft.title, draft.sport, draft.choices.notes];
    return typed ? [...told, draft.externalId, new Date(draft.startAt).toISOString(), draft.totals] : told;
}

async function outcomes(list) {
    const bytes = Buffer.from(Array.isArray(list) ? Papa.unparse(list) : list);
    return (await readPicked({ "a.zip": zipSync({ "activities/70.fit": RUN, "activities.csv": bytes }) })).map(
        outcomeOf,
    );
}

const withColumns = (table, places) => table.map((cells) => places.map((place) => cells[place]));

/** The outcome of the typed swim, with some of its cells changed. */
async function swimWith(cells, places = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10]) {
    const table = tableIn("English");
    Object.assign(table[2], cells);
    return (await outcomes(withColumns(table, places)))[1];
}

for (const language of Object.keys(LANGUAGES)) {
    test(`a list in ${language} gives its titles, sports and typed entries, wherever its columns stand`, async () => {
        const table = tableIn(language);
        assert.deepEqual(await outcomes(table), CLEAN);
        assert.deepEqual(await outcomes(table.map((cells) => [...cells].reverse())), CLEAN);
    });
}

test("a list that a spreadsheet saved again reads the same", async () => {
    const table = tableIn("German").map((cells) => cells.map((cell) => cell.replace(/^(\d{2,})\.(\d+)$/, "$1,$2")));
    const text = `\ufeffMy activities\r\n\r\n${Papa.unparse(table, { delimiter: ";" })}\r\n;;;\r\n3 rows`;
    assert.deepEqual(await outcomes(text), CLEAN);
    assert.deepEqual(await outcomes(Buffer.from(text, "utf16le")), CLEAN);
});

test("a spreadsheet's numbers and its row of sums change nothing, and its rounded ids merge no entries", async () => {
    assert.deepEqual(await swimWith({ 0: "8.0", 10: "1.5E+03" }), CLEAN[1]);
    assert.equal((await swimWith({ 0: "1.12E+10" }))[3], `strava-${Date.parse(EVENING)}`);
    assert.deepEqual(await outcomes([...tableIn("English"), "Total,,,,,27020,,,,26920,2304".split(",")]), CLEAN);
});

test("every day of a year is read as each language writes it", () => {
    for (const locale of "en-US en-GB de fr es es-419 it nl pt-BR ru ja zh".split(" ")) {
        const { format } = new Intl.DateTimeFormat(locale, {
            dateStyle: "medium",
            timeStyle: "medium",
            timeZone: "UTC",
        });
        for (let day = 1; day <= 366; day++) {
            const instant = Date.UTC(2024, 0, day, day % 24, 5, 9);
            assert.equal(stravaDate(format(instant)), instant, format(instant));
        }
    }
});

test("a translated sport is not taken for another whose name it holds", () => {
    const names = {
        Skilanglauf: "Nordic Ski",
        Eislaufen: null,
        "Ski de randonnée": null,
        "Vélo elliptique": null,
        Escaladora: null,
        "Corrida em trilha": "Run",
        "E-Bike-Radfahrt": "E-Bike Ride",
        "Vélo électrique": "E-Bike Ride",
        "Virtuele fietsrit": "Virtual Ride",
        "Entrenamiento con pesas": "Weight Training",
        Entrenamiento: "Workout",
    };
    assert.deepEqual(Object.keys(names).map(sportInEnglish), Object.values(names));
});

test("a distance that stands only once is read in the unit that makes a human speed", async () => {
    const distanceOf = async (cell) => (await swimWith({ 6: cell }, [0, 1, 2, 3, 5, 6, 7])).at(-1).distanceM;
    for (const cell of ["1.50", "1,50", "1,500", "1.500", "1500.0"]) assert.equal(await distanceOf(cell), 1500, cell);
});

test("a typed entry that is not clear is refused with its value", async () => {
    assert.match(
        await swimWith({ 1: "04/08/2024 20:05" }),
        /^Masters: Its date, "04\/08\/2024 20:05", could be either/,
    );
    assert.equal((await swimWith({ 1: "24/08/2024 20:05" }))[4], "2024-08-24T20:05:00.000Z");
    for (const date of ["30.02.2024, 08:00:00", "Aug 4, 2024", "45508.8369", "2024-08-04T20:05:09+02:00"])
        assert.match(await swimWith({ 1: date }), /Its date, ".*", is not a day and a time/);
    assert.match(await swimWith({ 5: "30:00" }), /Its time, "30:00"/);
    assert.match(await swimWith({ 6: "0.93" }), /Its distance, "0.93"/);
    assert.match(await swimWith({ 5: "", 8: "", 9: "" }), /no duration/);
});

test("a list that cannot be trusted gives no title, and says why", async () => {
    const table = tableIn("French");
    const lists = [
        [withColumns(table, [0, 1, 2, 3, 4, 5, 6]), /no column that names each activity's file/],
        [withColumns(table, [0, 1, 3, 4, 7]), /no headings that Tercet knows/],
        [Buffer.from(Papa.unparse(table), "latin1"), /not saved as UTF-8/],
        [Papa.unparse(table).replace("To work", "To work, late"), /row "7" has 12 cells under 11 headings/],
        [Papa.unparse(table).replace("Masters", '"Masters'), /row 3 has a stray quotation mark/],
    ];
    for (const [list, reason] of lists) {
        const [file, ...others] = await outcomes(list);
        assert.deepEqual([file, others.length], [[undefined, "running", undefined], 1]);
        assert.match(others[0], reason);
    }
});

test("in another language, titles are read only while the columns are in Strava's order", async () => {
    const places = Array.from({ length: 40 }, (_, place) => place);
    const row = (cells) => places.map((place) => cells[place] ?? "");
    const table = [
        places.map((place) => `Kolumn ${{ 15: 5, 30: 7, 37: 8 }[place] ?? place}`),
        row({ 0: "7", 1: "4 aug. 2024 20:05:09", 2: "Till jobbet", 3: "Löpning", 4: "Blött", 12: "activities/70.fit" }),
        row({ 0: "8", 1: "5 aug. 2024 20:05:09", 2: "Löpband", 3: "Löpning", 5: "1800" }),
    ];
    const [file, typed] = await outcomes(table);
    assert.deepEqual(file, ["Till jobbet", "running", "Blött"]);
    assert.match(typed, /^Löpband: .*a language that Tercet does not know/);

    for (const other of places.filter((place) => place !== 2)) {
        const [[title], refusal] = await outcomes(withColumns(table, places.with(2, other).with(other, 2)));
        assert.equal(title, undefined);
        assert.match(refusal, /no headings that Tercet knows/);
    }
});
