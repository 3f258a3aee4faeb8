import { StyleSheet, View } from "react-native";
import { followPath } from "../../../../shared/social/circle.js";
import useDocument from "../../../hooks/data/useDocument.js";
import useAthlete from "../../../hooks/session/useAthlete.js";
import useFollowAction from "../../../hooks/social/useFollowAction.js";
import { colors, radius, space } from "../../../theme/index.js";
import AppText from "../../common/AppText.js";
import Button from "../../common/Button.js";
import Tag from "../../common/Tag.js";
import RequestAnswers from "../RequestAnswers.js";

/** How the viewer and another athlete stand with each other, and the buttons that change it. */
export default function TieControls({ uid }) {
    const theirFollow = useDocument(followPath(uid, useAthlete().id)).data;
    const { tie, button } = useFollowAction(uid);

    return (
        <>
            {theirFollow?.status === "active" && <Tag label="Follows you" style={styles.tag} />}
            {theirFollow?.status === "requested" && (
                <View style={styles.request}>
                    <AppText variant="label" style={styles.words}>
                        Asked to follow you
                    </AppText>
                    <RequestAnswers uid={uid} />
                </View>
            )}
            <Button variant={tie ? "secondary" : "primary"} {...button} />
        </>
    );
}

const styles = StyleSheet.create({
    tag: { alignSelf: "center", marginTop: -space.sm },
    request: {
        flexDirection: "row",
        alignItems: "center",
        gap: space.sm,
        paddingHorizontal: space.md,
        paddingVertical: space.xs,
        borderRadius: radius.md,
        backgroundColor: colors.card,
    },
    words: { flex: 1 },
});
