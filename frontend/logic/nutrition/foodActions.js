// One-tap changes to the food log, each confirmed by a toast that can undo it.
import deleteFood from "../../../backend/nutrition/deleteFood.js";
import saveFood from "../../../backend/nutrition/saveFood.js";
import { portionProblem } from "../../../shared/nutrition/foodForm.js";
import { MEALS } from "../../../shared/nutrition/foods.js";
import { getServices } from "../../state/services.js";
import { notifyDone, notifyError } from "../../utils/notify.js";

function offerUndo(message, undo) {
    // A toast can be tapped again while it fades.
    let undoing = null;
    notifyDone(message, { action: { label: "Undo", onPress: () => (undoing ??= undo().catch(notifyError)) } });
}

async function addWithUndo(foods, place, message) {
    const now = Math.round(getServices().clock.now());
    const added = await Promise.all(
        foods.map(async (food, index) => ({
            name: food.name,
            id: await saveFood(food, { ...place, loggedAt: now + index }),
        })),
    );
    offerUndo(message, () => Promise.all(added.map(deleteFood)));
}

export async function eatAgain(food, place) {
    const problem = portionProblem(food);
    if (problem) throw new Error(problem);
    await addWithUndo([food], place, `Added ${food.name}`);
}

export const copyMeal = (entries, place) => addWithUndo(entries, place, `${MEALS[place.meal]} copied`);

export async function deleteWithUndo(entry) {
    await deleteFood(entry);
    // The deleted id can never be used again, so the entry comes back under a new one, in its old place.
    offerUndo(`Deleted ${entry.name}`, () => saveFood(entry, entry));
}
