export const LONGEST_GEAR_NAME = 60;

// The first sport is the type's main one.
export const GEAR_TYPES = {
    shoes: { label: "Shoes", sports: ["running", "walking", "fitnessRacing"] },
    bike: { label: "Bike", sports: ["cycling"] },
    wetsuit: { label: "Wetsuit", sports: ["swimming"] },
    skis: { label: "Skis", sports: ["xcSkiing"] },
    boat: { label: "Boat or board", sports: ["paddling"] },
    climbingShoes: { label: "Climbing shoes", sports: ["climbing"] },
    other: { label: "Other", sports: ["strength", "other"] },
};

/** The type of gear that a sport is done with; none for a triathlon as a whole or a transition. */
export const gearTypeFor = (sport) => Object.keys(GEAR_TYPES).find((type) => GEAR_TYPES[type].sports.includes(sport));

export const sportsForGear = (type) =>
    type === "other" ? Object.values(GEAR_TYPES).flatMap(({ sports }) => sports) : GEAR_TYPES[type].sports;
