import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { useDebouncedCallback } from "use-debounce";

import { colors, radius, sizes, space } from "../../theme/index.js";
import BareInput from "../forms/BareInput.js";
import IconButton from "./IconButton.js";

const TYPING_PAUSE_MS = 250;

/** Holds its own text, and calls `onSearch(trimmedText)` when typing pauses. */
export default function SearchField({ label = "Search", placeholder = label, onSearch, style, ...inputProps }) {
    const [typed, setTyped] = useState("");
    const searchSoon = useDebouncedCallback(onSearch, TYPING_PAUSE_MS);

    function change(next) {
        setTyped(next);
        searchSoon(next.trim());
        if (next === "") searchSoon.flush();
    }

    return (
        <BareInput
            role="searchbox"
            label={label}
            placeholder={placeholder}
            keypad="verbatim"
            enterKeyHint="search"
            value={typed}
            onChangeText={change}
            onSubmitEditing={() => searchSoon.flush()}
            leading={<Search size={sizes.icon} color={colors.muted} />}
            trailing={
                typed !== "" && (
                    <IconButton
                        icon={X}
                        size={sizes.iconSmall}
                        color="secondary"
                        label="Clear"
                        onPress={() => change("")}
                        style={styles.clear}
                    />
                )
            }
            style={[styles.capsule, style]}
            {...inputProps}
        />
    );
}

const styles = StyleSheet.create({
    capsule: { borderRadius: radius.pill },
    clear: { marginRight: -space.sm },
});
