export const DEMO_PASSWORD = "tercet-demo-1";

/** The body and settings of a demo or test athlete, where nothing else is said. */
export const USUAL_ATHLETE = {
    birthDate: "1987-01-01",
    sex: "male",
    heightCm: 180,
    weightKg: 75,
    hrRest: 50,
    hrMax: 190,
    ftpW: 250,
    estimated: [],
    sports: ["running", "cycling", "swimming", "triathlon", "strength"],
    units: "metric",
    timeZone: "UTC",
};

const WOMAN = { sex: "female", birthDate: "1996-05-20", heightCm: 165, weightKg: 60, ftpW: 205 };

const login = (role, displayName, handle, body) => ({ email: `${role}@tercet.example`, displayName, handle, ...body });

/** The demo athlete, the demo coach, and four athletes for them to follow and coach. All are invented. */
export const DEMO_LOGINS = [
    login("athlete", "Jonas Reiter", "jonas"),
    login("coach", "Maya Okafor", "coach_maya", WOMAN),
    login("runner", "Lena Vogt", "lena_runs", WOMAN),
    login("cyclist", "Tomás Ferreira", "tomas_rides"),
    login("swimmer", "Priya Nair", "priya_swims", WOMAN),
    login("triathlete", "Noah Ekström", "noah_tri"),
];
