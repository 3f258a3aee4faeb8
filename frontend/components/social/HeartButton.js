import Heart from "lucide-react-native/icons/heart";
import { StyleSheet } from "react-native";
import { colors, sizes } from "../../theme/index.js";
import Tappable from "../common/Tappable.js";

/** Toggles a `reaction` of useReaction. */
export default function HeartButton({ reaction, giveLabel, takeBackLabel, size = sizes.iconLarge }) {
    const { isGiven, toggle } = reaction;
    return (
        <Tappable label={isGiven ? takeBackLabel : giveLabel} onPress={toggle} style={styles.target}>
            <Heart
                size={size}
                color={isGiven ? colors.liked : colors.secondary}
                fill={isGiven ? colors.liked : "none"}
            />
        </Tappable>
    );
}

const styles = StyleSheet.create({
    target: { width: sizes.target, height: sizes.target, alignItems: "center", justifyContent: "center" },
});
