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

const login = (name, body) => ({
    email: `${name.toLowerCase()}@tercet.example`,
    displayName: `Demo ${name}`,
    handle: `demo_${name.toLowerCase()}`,
    ...body,
});

/** The demo athlete, the demo coach, and four athletes for them to follow and coach. */
export const DEMO_LOGINS = [
    login("Athlete"),
    login("Coach", WOMAN),
    login("Runner", WOMAN),
    login("Cyclist"),
    login("Swimmer", WOMAN),
    login("Triathlete"),
];
