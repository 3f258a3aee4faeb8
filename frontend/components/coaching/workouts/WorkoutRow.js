import { StyleSheet, View } from "react-native";
import { mainSetText } from "../../../../shared/coaching/describe.js";
import useUnits from "../../../hooks/session/useUnits.js";
import { colors, sizes, space } from "../../../theme/index.js";
import AppText from "../../common/AppText.js";
import SportIcon from "../../common/SportIcon.js";
import Tappable from "../../common/Tappable.js";
import ProfileChart from "./ProfileChart.js";
import totalsText from "./totalsText.js";
import unbroken from "./unbroken.js";

const DISC_SIZE = 36;

/** A plan or a template in a list. `when` leads its second line, and children stand below it. */
export default function WorkoutRow({ workout, when, onPress, children }) {
    const units = useUnits();
    const summary = mainSetText(workout, units);
    const details = [when, summary !== workout.name && summary].filter(Boolean).join(" · ");
    return (
        <View role="listitem" aria-label={workout.name} style={styles.item}>
            <Tappable role="link" bounce={false} onPress={onPress} style={styles.row}>
                <SportIcon sport={workout.sport} size={DISC_SIZE} disc />
                <View style={styles.words}>
                    <AppText variant="subheading" numberOfLines={1}>
                        {workout.name}
                    </AppText>
                    {Boolean(details) && (
                        <AppText variant="caption" color="secondary" numberOfLines={2}>
                            {unbroken(details)}
                        </AppText>
                    )}
                </View>
                <View style={styles.shape}>
                    <ProfileChart workout={workout} width={64} height={20} />
                    <AppText variant="tiny" color="secondary">
                        {totalsText(workout, units).time}
                    </AppText>
                </View>
            </Tappable>
            {children && <View style={styles.below}>{children}</View>}
        </View>
    );
}

const styles = StyleSheet.create({
    item: { borderTopWidth: sizes.hairline, borderColor: colors.divider, paddingVertical: space.sm },
    row: { minHeight: sizes.control, flexDirection: "row", alignItems: "center", gap: space.md },
    words: { flex: 1, gap: space.xxs },
    shape: { alignItems: "flex-end", gap: space.xs },
    below: { paddingLeft: DISC_SIZE + space.md, paddingVertical: space.xs },
});
