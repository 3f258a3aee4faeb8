import { StyleSheet } from "react-native";
import { splitMentions } from "../../../../shared/social/mentions.js";
import useOpenProfile from "../../../hooks/social/useOpenProfile.js";
import { fontFaces } from "../../../theme/index.js";
import AppText from "../../common/AppText.js";

// Drawn as one, or a single comment could push the rest many screens down.
const BLANK_LINES = /\n\s*\n/g;

/** Only a handle that the server has matched to an athlete is a link. */
export default function CommentText({ comment }) {
    const { text, mentions = [], mentionHandles = [] } = comment;
    const openProfile = useOpenProfile();

    function renderPiece(piece, index) {
        const uid = mentions[mentionHandles.indexOf(piece.handle)];
        if (!uid) return piece.text;
        return (
            <AppText key={index} role="link" color="accent" onPress={() => openProfile(uid)} style={styles.mention}>
                {piece.text}
            </AppText>
        );
    }

    return <AppText>{splitMentions(text.replace(BLANK_LINES, "\n\n")).map(renderPiece)}</AppText>;
}

const styles = StyleSheet.create({
    mention: { fontFamily: fontFaces.semiBold },
});
