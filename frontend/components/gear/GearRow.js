import { StyleSheet, View } from "react-native";
import { SPORTS } from "../../../shared/sports.js";
import { nounFor } from "../../../shared/text/plurals.js";
import { formatDistance, formatDurationWords } from "../../../shared/units/format.js";
import useUnits from "../../hooks/session/useUnits.js";
import { space } from "../../theme/index.js";
import ProgressBar from "../charts/ProgressBar.js";
import AppText from "../common/AppText.js";
import ListRow from "../common/ListRow.js";
import Tag from "../common/Tag.js";
import Tappable from "../common/Tappable.js";
import WaitingTag from "../common/WaitingTag.js";
import { GEAR_ICONS } from "./gearIcons.js";

const WEAR = {
    fine: { color: "primary", label: "Wear" },
    nearlyWorn: { color: "warning", label: "Replace soon" },
    worn: { color: "danger", label: "Past its limit" },
};

function describeUse({ count, movingSec }) {
    if (count === 0) return "No activities yet";
    return `${count} ${nounFor(count, "activity", "activities")} · ${formatDurationWords(movingSec)}`;
}

export default function GearRow({ item, onPress }) {
    const units = useUnits();
    const { name, type, totalDistanceM, limitM, defaultFor, wear, retired, pending } = item;
    // Climbing shoes gather hours, and would say 0 km for ever.
    const isMeasuredByDistance = totalDistanceM > 0 || item.use.count === 0;

    return (
        <Tappable bounce={false} onPress={onPress}>
            <ListRow
                icon={GEAR_ICONS[type]}
                color={retired ? "muted" : "primary"}
                title={name}
                subtitle={describeUse(item.use)}
            >
                {isMeasuredByDistance && (
                    <AppText variant="figureSmall" color={retired ? "secondary" : "accent"}>
                        {formatDistance(totalDistanceM, units, null, 1)}
                    </AppText>
                )}
            </ListRow>
            {(defaultFor.length > 0 || pending) && (
                <View style={[styles.below, styles.tags]}>
                    {defaultFor.map((sport) => (
                        <Tag key={sport} label={`Default for ${SPORTS[sport].label.toLowerCase()}`} />
                    ))}
                    {pending && <WaitingTag />}
                </View>
            )}
            {wear && !retired && (
                <ProgressBar
                    {...WEAR[wear]}
                    share={totalDistanceM / limitM}
                    value={`${Math.floor((100 * totalDistanceM) / limitM)} % of ${formatDistance(limitM, units, null, 0)}`}
                    height={6}
                    style={styles.below}
                />
            )}
        </Tappable>
    );
}

const styles = StyleSheet.create({
    // In line with the title, past the icon's disc.
    below: { marginLeft: space.gutter + 36 + space.md, marginRight: space.gutter, marginBottom: space.md },
    tags: { flexDirection: "row", flexWrap: "wrap", gap: space.xs },
});
