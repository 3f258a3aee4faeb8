import RotateCw from "lucide-react-native/icons/rotate-cw";
import { StyleSheet, View } from "react-native";
import { colors, radius, space } from "../../theme/index.js";
import ActionPill from "../common/ActionPill.js";
import AppText from "../common/AppText.js";
import Spinner from "../common/Spinner.js";

/** A question with its answer, its problem, or the wait for one of them. */
export default function Exchange({ exchange, onRetry, onRemove }) {
    const { question, about, answer, problem } = exchange;
    return (
        <View role="listitem" style={styles.exchange}>
            <View style={[styles.bubble, styles.question]}>
                {Boolean(about) && (
                    <AppText variant="caption" color="accent">
                        About “{about}”
                    </AppText>
                )}
                <AppText variant="paragraph" selectable>
                    {question}
                </AppText>
            </View>
            {problem ? (
                <View>
                    <AppText role="alert" variant="label" color="danger" align="right">
                        {problem}
                    </AppText>
                    <View style={styles.choices}>
                        <ActionPill color="secondary" label="Remove" onPress={() => onRemove(exchange)} />
                        <ActionPill icon={RotateCw} label="Retry" onPress={() => onRetry(exchange)} />
                    </View>
                </View>
            ) : (
                <View aria-live="polite" style={[styles.bubble, styles.answer]}>
                    {answer ? (
                        <AppText variant="paragraph" selectable>
                            {answer}
                        </AppText>
                    ) : (
                        <Spinner label="The coach is thinking" style={styles.thinking} />
                    )}
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    exchange: { gap: space.sm, paddingHorizontal: space.gutter, paddingBottom: space.lg },
    bubble: { maxWidth: "86%", paddingHorizontal: space.lg, paddingVertical: 10, borderRadius: radius.lg },
    question: { alignSelf: "flex-end", borderBottomRightRadius: space.xs, backgroundColor: colors.disc },
    answer: { alignSelf: "flex-start", borderBottomLeftRadius: space.xs, backgroundColor: colors.well },
    thinking: { height: 22 },
    choices: { flexDirection: "row", justifyContent: "flex-end", gap: space.sm },
});
