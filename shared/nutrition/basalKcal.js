const SEX_TERMS = { male: 5, female: -161, other: (5 - 161) / 2 };

/** Resting burn over a whole day, by the Mifflin–St Jeor equation. */
export const basalKcal = ({ weightKg, heightCm, age, sex }) =>
    10 * weightKg + 6.25 * heightCm - 5 * age + SEX_TERMS[sex];
