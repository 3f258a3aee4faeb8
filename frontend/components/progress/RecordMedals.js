import Medal from "lucide-react-native/icons/medal";
import { StyleSheet, View } from "react-native";
import { describeRecords } from "../../../shared/progress/describeRecord.js";
import { SPORTS } from "../../../shared/sports.js";
import useUnits from "../../hooks/session/useUnits.js";
import { space } from "../../theme/index.js";
import Tag from "../common/Tag.js";

const MOST_IN_COMPACT = 2;
const KINDS_IN_EVERY_SPORT = ["fastest", "power", "ascent"];

/** The personal records that an activity holds; nothing when it holds none. `compact` names only the first two. */
export default function RecordMedals({ activity, compact = false }) {
    const medals = describeRecords(activity.medals ?? [], useUnits());
    if (medals.length === 0) return null;

    const shown = compact ? medals.slice(0, MOST_IN_COMPACT) : medals;
    const legOf = ({ sport, kind }) =>
        activity.isMultisport && KINDS_IN_EVERY_SPORT.includes(kind) ? `${SPORTS[sport].noun}: ` : "";

    return (
        <View role="group" aria-label="Personal records" style={styles.medals}>
            {shown.map((medal) => (
                <Tag
                    key={medal.key}
                    icon={Medal}
                    color="gold"
                    label={`${legOf(medal)}${medal.label} · ${medal.figure}`}
                />
            ))}
            {shown.length < medals.length && <Tag color="gold" label={`+${medals.length - shown.length} more`} />}
        </View>
    );
}

const styles = StyleSheet.create({
    medals: { flexDirection: "row", flexWrap: "wrap", gap: space.xs },
});
