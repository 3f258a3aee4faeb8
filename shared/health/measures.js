/** What a day can hold. firestore/rules/health.rules enforces the same ranges. */
export const MEASURES = Object.freeze({
    sleepMin: { label: "Sleep", min: 0, max: 1440, digits: 0 },
    hrvMs: { label: "HRV", unit: "ms", min: 3, max: 300, digits: 0 },
    restingHr: { label: "Resting heart rate", unit: "bpm", min: 25, max: 150, digits: 0 },
    stress: { label: "Stress", unit: "", min: 0, max: 100, digits: 0 },
    bodyEnergy: { label: "Body energy", unit: "", min: 0, max: 100, digits: 0 },
    weightKg: { label: "Weight", min: 20, max: 350, digits: 2 },
    bodyFatPct: { label: "Body fat", unit: "%", min: 2, max: 70, digits: 1 },
});

export const MEASURE_NAMES = Object.keys(MEASURES);

export const IMPORT_SOURCES = ["watch", "healthStore", "file"];
