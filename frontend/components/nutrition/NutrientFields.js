import { useWatch } from "react-hook-form";
import { FOOD_FIELDS } from "../../../shared/nutrition/foodForm.js";
import { MACROS, NUTRIENTS, kcalFromMacros } from "../../../shared/nutrition/foods.js";
import { formatQuantity } from "../../../shared/units/format.js";
import FieldRow from "../forms/FieldRow.js";
import TextField from "../forms/TextField.js";

const NAMES = Object.keys(FOOD_FIELDS);

/** One portion's calories and macros, and the number of portions. Empty calories are offered from the macros. */
export default function NutrientFields({ control }) {
    const texts = useWatch({ control, name: NAMES });
    const typed = Object.fromEntries(NAMES.map((name, index) => [name, FOOD_FIELDS[name].parse(texts[index]).value]));
    const offered = typed.kcal === null ? kcalFromMacros(typed) : null;
    const total = (typed.kcal ?? offered) * typed.portions;

    function fieldOf(name, extra) {
        const { unit, keyboardType } = FOOD_FIELDS[name];
        return (
            <TextField
                key={name}
                control={control}
                name={name}
                label={NUTRIENTS[name]?.label}
                unit={unit}
                keyboardType={keyboardType}
                {...extra}
            />
        );
    }

    return (
        <>
            <FieldRow>
                {fieldOf(
                    "kcal",
                    offered === null
                        ? { hint: "In one portion" }
                        : { placeholder: String(offered), hint: `${offered} kcal from the macros` },
                )}
                {fieldOf("portions", {
                    label: "Portions",
                    selectTextOnFocus: true,
                    hint: total > 0 && `${formatQuantity(total, "kcal")} in all`,
                })}
            </FieldRow>
            <FieldRow>{MACROS.map((name) => fieldOf(name))}</FieldRow>
        </>
    );
}
