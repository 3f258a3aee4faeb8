import { z } from "zod/v3";
import { pickedDay } from "../input/picked.js";
import { distanceField, durationField } from "../input/fields.js";
import requiredText from "../input/requiredText.js";
import { typedForm } from "../input/typedForm.js";
import { SPORTS } from "../sports.js";
import { standardDistanceOf } from "./races.js";

const LONGEST_NAME = 80;
const LONGEST_RACE_M = 5_000_000;
const TOO_FAST = "That is too fast for the distance. For hours, type 1:45:00 or 1h 45.";

export const raceFields = (units, sport) => ({
    distanceM: distanceField(units, { sport, max: LONGEST_RACE_M }),
    targetSec: durationField(),
});

// 13.109 miles is meant as a half marathon, not as 0.6 m less.
const withExactDistance = (race) => ({ ...race, distanceM: standardDistanceOf(race)?.distanceM ?? race.distanceM });

/** From the texts of the race form to the fields of a race. */
export const raceSchema = (units, sport, saved) =>
    z
        .object({
            name: requiredText(LONGEST_NAME, "Give the race a name."),
            date: pickedDay("Pick the day of the race."),
            sport: z.string(),
            ...typedForm(raceFields(units, sport), saved?.sport === sport ? saved : null).shape,
        })
        .refine(({ distanceM, targetSec }) => !targetSec || distanceM / targetSec <= SPORTS[sport].maxSpeedMps, {
            path: ["targetSec"],
            message: TOO_FAST,
        })
        .transform(withExactDistance);
