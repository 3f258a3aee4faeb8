import { useNavigation } from "@react-navigation/native";
import SendHorizontal from "lucide-react-native/icons/send-horizontal";
import Sparkles from "lucide-react-native/icons/sparkles";
import { StyleSheet } from "react-native";
import { colors, radius, sizes, space } from "../../theme/index.js";
import AppText from "../common/AppText.js";
import Tappable from "../common/Tappable.js";

/** Opens the chat. */
export default function ChatBox() {
    const navigation = useNavigation();
    return (
        <Tappable bounce={false} style={styles.box} onPress={() => navigation.navigate("CoachChat")}>
            <Sparkles size={sizes.icon} color={colors.accent} />
            <AppText variant="paragraph" color="secondary" style={styles.prompt}>
                Ask the coach
            </AppText>
            <SendHorizontal size={sizes.icon} color={colors.primary} />
        </Tappable>
    );
}

const styles = StyleSheet.create({
    box: {
        minHeight: sizes.control,
        flexDirection: "row",
        alignItems: "center",
        gap: space.md,
        marginHorizontal: space.gutter,
        marginBottom: space.xs,
        paddingHorizontal: space.lg,
        borderRadius: radius.pill,
        backgroundColor: colors.well,
    },
    prompt: { flex: 1 },
});
