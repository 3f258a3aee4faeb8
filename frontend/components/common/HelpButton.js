import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark";
import { StyleSheet } from "react-native";

import glossary from "../../../shared/glossary/index.js";
import { explain } from "../../state/overlayStore.js";
import { sizes } from "../../theme/index.js";
import IconButton from "./IconButton.js";

const ICON_SIZE = 14;

/** The "?" that explains a `term` of shared/glossary. */
export default function HelpButton({ term }) {
    const entry = glossary[term];
    if (!entry) throw new Error(`The glossary has no term "${term}".`);
    return (
        <IconButton
            icon={CircleQuestionMark}
            size={ICON_SIZE}
            color="muted"
            label={`Explain ${entry.title}`}
            onPress={() => explain(entry)}
            style={styles.overhang}
        />
    );
}

const styles = StyleSheet.create({
    // A full touch target that takes only the icon's room.
    overhang: { margin: (ICON_SIZE - sizes.target) / 2 },
});
