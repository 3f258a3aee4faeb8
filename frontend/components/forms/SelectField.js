import Check from "lucide-react-native/icons/check";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useMemo } from "react";
import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { Dropdown } from "react-native-element-dropdown";

import { colors, radius, sizes, space, text } from "../../theme/index.js";
import ListRow from "../common/ListRow.js";
import boxStyles from "./boxStyles.js";
import FieldFrame from "./FieldFrame.js";

const renderChevron = () => <ChevronDown size={sizes.icon} color={colors.secondary} />;

const renderOption = ({ label, icon }, selected) => (
    <View role="option" aria-selected={selected}>
        <ListRow title={label} icon={icon} style={styles.option}>
            {selected && <Check size={sizes.icon} color={colors.primary} />}
        </ListRow>
    </View>
);

/** One of many `options` (`{ value, label, icon? }`); a value may be null. For a handful, prefer ChoiceField. */
export default function SelectField({ control, name, options, ...frameProps }) {
    const { field, fieldState } = useController({ control, name });
    // The dropdown writes into its rows and takes a null or 0 value for no choice, so it gets copies with text keys.
    const rows = useMemo(() => options.map((option) => ({ ...option, key: `option ${option.value}` })), [options]);

    return (
        <FieldFrame error={fieldState.error?.message} {...frameProps}>
            <Dropdown
                mode="modal"
                data={rows}
                labelField="label"
                valueField="key"
                value={`option ${field.value}`}
                onChange={(row) => field.onChange(row.value)}
                accessibilityLabel={frameProps.label}
                placeholder="Choose"
                autoScroll={false}
                activeColor={colors.selected}
                backgroundColor={colors.backdrop}
                style={[boxStyles.box, fieldState.invalid && boxStyles.invalid]}
                containerStyle={styles.menu}
                selectedTextStyle={styles.chosen}
                selectedTextProps={{ numberOfLines: 1 }}
                placeholderStyle={[styles.chosen, styles.placeholder]}
                renderRightIcon={renderChevron}
                renderItem={renderOption}
            />
        </FieldFrame>
    );
}

const styles = StyleSheet.create({
    chosen: { ...text.input, color: colors.text, paddingVertical: 13 },
    placeholder: { color: colors.muted },
    menu: {
        width: 320,
        maxHeight: "80%",
        borderWidth: 0,
        borderRadius: radius.lg,
        overflow: "hidden",
        backgroundColor: colors.well,
    },
    option: { minHeight: sizes.control, paddingVertical: space.sm },
});
