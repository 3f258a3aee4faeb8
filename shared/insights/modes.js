/** "ownWords" sends nothing to the AI service. It holds until the athlete chooses another. */
export const COACH_MODES = Object.freeze({ off: "off", ownWords: "ownWords", ai: "ai" });

export const modeOf = (settings) => settings?.mode ?? COACH_MODES.ownWords;
