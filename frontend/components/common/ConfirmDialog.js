import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { Modal, ScrollView, StyleSheet, View } from "react-native";

import { answerQuestion, useOverlayStore } from "../../state/overlayStore.js";
import { colors, radius, shadows, space } from "../../theme/index.js";
import Button from "./Button.js";
import EmptyState from "./EmptyState.js";

const ORDINARY = { hue: colors.primary, icon: CircleQuestionMark, button: "primary" };
const DESTRUCTIVE = { hue: colors.danger, icon: TriangleAlert, button: "destructive" };

const decline = () => answerQuestion(false);

/** Shows the question asked through `confirm()` of state/overlayStore.js. */
export default function ConfirmDialog() {
    const question = useOverlayStore((state) => state.question);
    if (!question) return null;

    const { title, message, icon, confirmLabel = "Confirm", cancelLabel = "Cancel" } = question;
    const look = question.destructive ? DESTRUCTIVE : ORDINARY;
    return (
        <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={decline}>
            <ScrollView style={styles.backdrop} contentContainerStyle={styles.centre}>
                <View role="alertdialog" aria-label={title} style={styles.dialog}>
                    <View style={[styles.strip, { backgroundColor: look.hue }]} />
                    <EmptyState
                        compact
                        icon={icon ?? look.icon}
                        color={look.hue}
                        title={title}
                        titleVariant="title"
                        message={message}
                    />
                    <Button label={confirmLabel} variant={look.button} onPress={() => answerQuestion(true)} />
                    <Button label={cancelLabel} variant="secondary" onPress={decline} />
                </View>
            </ScrollView>
        </Modal>
    );
}

const styles = StyleSheet.create({
    backdrop: { backgroundColor: colors.backdrop },
    centre: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: space.xl },
    dialog: {
        width: "100%",
        maxWidth: 360,
        padding: space.gutter,
        gap: space.sm,
        borderRadius: radius.dialog,
        overflow: "hidden",
        backgroundColor: colors.card,
        ...shadows.floating,
    },
    strip: { position: "absolute", top: 0, left: 0, right: 0, height: 3.5 },
});
