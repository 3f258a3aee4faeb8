import { StyleSheet, View } from "react-native";
import { countOf } from "../../../../shared/text/plurals.js";
import { space } from "../../../theme/index.js";
import Tag from "../../common/Tag.js";

const LOOKS = {
    readiness: () => ({ label: "Low readiness", color: "danger" }),
    spike: () => ({ label: "Load spike", color: "danger" }),
    missed: (count) => ({ label: `${countOf(count, "workout")} missed` }),
    quiet: (count) => ({ label: `Nothing for ${countOf(count, "day")}` }),
    unsent: (count) => ({ label: `${count} not on the watch` }),
};

export default function ConcernTags({ concerns }) {
    if (concerns.length === 0) return null;
    return (
        <View style={styles.tags}>
            {concerns.map(({ kind, count }) => (
                <Tag key={kind} color="warning" {...LOOKS[kind](count)} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    tags: { flexDirection: "row", flexWrap: "wrap", gap: space.xs },
});
