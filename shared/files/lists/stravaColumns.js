// Strava writes its headings in the athlete's language, and adds columns from year to year.
import FileError from "../FileError.js";

// In English, German, French, Spanish, Italian, Dutch, Portuguese, Russian, Japanese and Chinese. Bare words, as in
// exports before July 2019, stand last: later exports have a second "Type" that is empty.
const HEADINGS = {
    id: "Activity ID|Aktivitäts-ID|ID de l'activité|ID de actividad|ID attività|Activiteits-ID|ID da atividade|ID физической активности|アクティビティID|活动 ID|ID",
    date: "Activity Date|Aktivitätsdatum|Date de l'activité|Fecha de la actividad|Data dell'attività|Datum van activiteit|Data da atividade|Дата тренировки|アクティビティ実行日|活动日期|Date|Datum",
    title: "Activity Name|Name der Aktivität|Nom de l'activité|Nombre de la actividad|Nome attività|Naam activiteit|Nome da atividade|Название тренировки|アクティビティ名|活动名称|Name",
    type: "Activity Type|Aktivitätsart|Type d'activité|Tipo de actividad|Tipo attività|Activiteitstype|Tipo de atividade|Тип активности|アクティビティタイプ|活动类型|Type|Art",
    notes: "Activity Description|Aktivitätsbeschreibung|Description de l'activité|Descripción de la actividad|Descrizione dell'attività|Beschrijving van activiteit|Descrição da atividade|Описание физической активности|アクティビティの説明|活动描述|Description|Beschreibung",
    elapsed:
        "Elapsed Time|Verstrichene Zeit|Temps écoulé|Tiempo transcurrido|Tempo trascorso|Verstreken tijd|Tempo decorrido|Общее время|経過時間|全程耗时",
    moving: "Moving Time|Bewegungszeit|Durée de déplacement|Tiempo en movimiento|Tempo in movimento|Beweegtijd|Tempo de movimentação|Tempo em movimento|Время в движении|移動時間|移动时间",
    distance: "Distance|Distanz|Distancia|Distanza|Afstand|Расстояние|Дистанция|距離|距离",
    gain: "Elevation Gain|Höhenzunahme|Dénivelé positif|Desnivel positivo|Dislivello positivo|Totale stijging|Hoogteverschil|Ganho de elevação|Набор высоты|獲得標高",
};
// The headings are among these, below any title that a spreadsheet added.
export const TOP_ROWS = 10;
const PATHS = { file: /^activities\/\S+$/i, media: /^(media|photos)\/\S+$/i };
// Strava gives the time, the highest heart rate and the effort twice, under one heading each.
const REPEATED_PLACES = [
    [5, 15],
    [7, 30],
    [8, 37],
];
const UNKNOWN_HEADINGS =
    "It has no headings that Tercet knows for an activity's name and type. Undo this import, set Strava to English and request a new archive.";

const lettersOf = (heading) =>
    heading
        .normalize("NFD")
        .toLowerCase()
        .replace(/[^a-zа-я\u3040-\u9fff]/g, "");

function placesByHeading(headings) {
    const keys = headings.map(lettersOf);
    const placesOf = (wanted) => keys.flatMap((key, place) => (key === wanted ? place : []));
    return Object.fromEntries(
        Object.entries(HEADINGS).map(([column, names]) => [column, names.split("|").map(lettersOf).flatMap(placesOf)]),
    );
}

/** Whether a row holds headings that Tercet knows. */
export function isHeadings(cells) {
    const { title, type } = placesByHeading(cells);
    return title.length > 0 && type.length > 0;
}

/** Whether the columns stand where Strava puts them: every row has a title and one of fewer types, and not all notes. */
function isInUsualOrder([headings, ...rows]) {
    const [titles, types, notes] = [2, 3, 4].map((place) => new Set(rows.map((cells) => cells[place])));
    return (
        REPEATED_PLACES.every(([first, second]) => headings?.[first] && headings[first] === headings[second]) &&
        rows.every((cells) => /^\d+$/.test(cells[0]) && /\d[:.]\d\d[:.]\d\d/.test(cells[1]) && !/\d/.test(cells[3])) &&
        rows.some((cells) => PATHS.file.test(cells[12])) &&
        !titles.has("") &&
        types.size < titles.size &&
        notes.has("")
    );
}

/**
 * The `rows` below a table's headings, and for each column the `places` at which it stands. The `language` is
 * "English", "known" or "unknown"; in the last, only the titles, notes and paths are found.
 */
export default function stravaColumns(table) {
    const headingsAt = table.slice(0, TOP_ROWS).findIndex(isHeadings);
    const isKnown = headingsAt >= 0;
    if (!isKnown && !isInUsualOrder(table)) throw new FileError(UNKNOWN_HEADINGS);

    const [headings, ...below] = table.slice(Math.max(0, headingsAt));
    const rows = below.filter((cells) => cells.some((cell, place) => cell !== headings[place]));
    const places = isKnown ? placesByHeading(headings) : { title: [2], notes: [4] };
    const unnamed = [...headings.keys()].filter((place) => !Object.values(places).flat().includes(place));
    for (const [column, pattern] of Object.entries(PATHS)) {
        places[column] = unnamed.filter((place) => rows.some((cells) => pattern.test(cells[place])));
    }
    const isEnglish = lettersOf(headings[places.title[0]]) === "activityname";
    return { rows, places, width: headings.length, language: isEnglish ? "English" : isKnown ? "known" : "unknown" };
}
