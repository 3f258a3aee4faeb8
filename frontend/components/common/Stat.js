import { View } from "react-native";

import AppText from "./AppText.js";
import TermLabel from "./TermLabel.js";

const FIGURES = { small: "figureSmall", medium: "figure", large: "figureLarge", hero: "hero" };
const ALIGNMENTS = { left: "flex-start", center: "center", right: "flex-end" };

/** A labelled figure; a missing `value` shows a dash. `size` is small, medium, large or hero; `note` goes below. */
export default function Stat({ label, value, unit, term, note, color, size = "medium", align = "left", style }) {
    return (
        <View role="group" aria-label={label} style={[{ alignItems: ALIGNMENTS[align] }, style]}>
            <TermLabel label={label} term={term} variant={size === "small" ? "tiny" : "caption"} />
            <AppText variant={FIGURES[size]} color={color} align={align}>
                {value ?? "–"}
                {Boolean(unit) && <AppText variant="label" color="secondary">{` ${unit}`}</AppText>}
            </AppText>
            {Boolean(note) && (
                <AppText variant="caption" color="muted" align={align}>
                    {note}
                </AppText>
            )}
        </View>
    );
}
