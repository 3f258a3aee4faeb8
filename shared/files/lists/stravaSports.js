// Strava's names of sports in the languages of stravaColumns.js. The first match wins, so that "Eislaufen" is no run.
const SPORT_NAMES = [
    ["Nordic Ski", /langlauf|ski nordique|de fond|di fondo|(esqu[ií]|sci) n[oó]rdico|беговые лыжи|ノルディック|北欧/],
    [null, /\bski|esqu|\bsci|eisl|schlitt|el+[ií]p?t|escalador|roulant|rolstoel|rollstuhl|ruedas|rodas/],
    ["E-Bike Ride", /e-?(mountain)?bike|[eé]l[eé][ckt]?tri|электро|电动/],
    ["Ride", /radfahr|bike|v[eé]lo|vtt|bici|ciclis|pedal|fiets|вело|заезд|ライド|骑行/],
    ["Run", /lauf|course|^trail$|carrera|corsa|corrida|hardlo|бег|ラン|跑/],
    ["Swim", /schwimm|nata[tcç]|nuot|zwem|плава|заплыв|水泳|スイム|游泳/],
    [
        "Walk",
        /wande|spazier|marche|randonn|cam+in|senderis|escursion|trilha|ходьба|хайкинг|ウォー|ハイキ|[步健][行走]|徒步|远足/,
    ],
    ["Paddle", /ka[jy]ak|kan[uo]|can[oô]|caiaque|ruder|aviron|^remo|roei|гребля|каяк|カヤック|カヌー|划/],
    ["Weight Training", /gewicht|kra(f|ch)t|poids|muscula|\bpes[aoi]|силов|ウ[エェ]イト|[力重]量/],
    ["Rock Climb", /klett|escalad|arrampic|klim|скалолаз|クライミング|攀岩/],
    ["Workout", /^(training|entraînement|entrenamiento|allenamento|treino|тренировка|ワークアウト|锻炼|[yi]oga)$/],
];
const VIRTUAL = /virtu|виртуал|バーチャル|虚拟/;

/** The English for one of Strava's translated sports, or null. */
export default function sportInEnglish(name) {
    const text = name.normalize("NFKC").toLowerCase();
    const english = SPORT_NAMES.find(([, pattern]) => pattern.test(text))?.[0] ?? null;
    return english && VIRTUAL.test(text) ? `Virtual ${english}` : english;
}
