import { StyleSheet } from "react-native";

import { colors, radius, sizes, space } from "../../theme/index.js";

/** The filled box that every kind of field shares. */
export default StyleSheet.create({
    box: {
        minHeight: sizes.control,
        paddingHorizontal: space.md,
        borderRadius: radius.md,
        borderWidth: 1,
        borderColor: colors.input,
        backgroundColor: colors.well,
    },
    focused: { borderColor: colors.primary },
    invalid: { borderColor: colors.danger },
});
