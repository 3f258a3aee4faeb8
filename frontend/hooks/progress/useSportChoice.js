import { useState } from "react";
import { SPORT_OPTIONS } from "../../components/common/sportIcons.js";

/** A choice among the sports that pass `hasData`: the `sport`, if there is one, and `chips` if there are several. */
export default function useSportChoice(hasData) {
    const [chosen, setChosen] = useState(null);
    const options = SPORT_OPTIONS.filter(({ value }) => hasData(value));
    const sport = (options.find(({ value }) => value === chosen) ?? options[0])?.value;
    return { sport, chips: options.length > 1 ? { options, value: sport, onChange: setChosen } : null };
}
