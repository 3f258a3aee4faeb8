import Copy from "lucide-react-native/icons/copy";
import { StyleSheet, View } from "react-native";

import { SPORTS } from "../../../shared/sports.js";
import { space } from "../../theme/index.js";
import Tag from "../common/Tag.js";
import WaitingTag from "../common/WaitingTag.js";

/** What is unusual about an activity; nothing when nothing is. `more` are further Tag props. */
export default function ActivityTags({ activity, more = [] }) {
    const tags = [
        activity.duplicateOf && { label: "Duplicate, not counted", icon: Copy },
        activity.indoor && SPORTS[activity.sport].places[0] === "outdoor" && { label: "Indoor" },
        activity.assisted && { label: "E-bike" },
        ...more,
    ].filter(Boolean);
    if (tags.length === 0 && !activity.pending) return null;
    return (
        <View style={styles.row}>
            {activity.pending && <WaitingTag />}
            {tags.map((tag, index) => (
                <Tag key={index} style={styles.tag} {...tag} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
    tag: { maxWidth: "100%" },
});
