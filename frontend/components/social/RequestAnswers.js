import { StyleSheet, View } from "react-native";
import { approveFollower, removeFollower } from "../../../backend/social/ties.js";
import useAction from "../../hooks/useAction.js";
import { space } from "../../theme/index.js";
import ActionPill from "../common/ActionPill.js";

export default function RequestAnswers({ uid }) {
    const { run, busy } = useAction((answer) => answer(uid));
    return (
        <View style={styles.row}>
            <ActionPill label="Approve" busy={busy} onPress={() => run(approveFollower)} />
            <ActionPill label="Decline" color="secondary" busy={busy} onPress={() => run(removeFollower)} />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", gap: space.sm },
});
