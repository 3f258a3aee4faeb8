import { useNavigation } from "@react-navigation/native";
import ArrowUpRight from "lucide-react-native/icons/arrow-up-right";
import MessageCircle from "lucide-react-native/icons/message-circle";
import ThumbsUp from "lucide-react-native/icons/thumbs-up";
import { StyleSheet, View } from "react-native";
import { openPage } from "../../navigation/navigationRef.js";
import { space } from "../../theme/index.js";
import ActionPill from "../common/ActionPill.js";
import Chip from "../common/Chip.js";

const page = (label, tab, name) => ({ label, open: () => openPage(tab, name) });

const LINKS = {
    progress: page("Progress", "Progress", "Progress"),
    log: page("Log", "Progress", "Log"),
    goals: page("Goals", "Progress", "Races"),
    recovery: page("Recovery", "Health", "Recovery"),
    nutrition: page("Nutrition", "Health", "Nutrition"),
    workouts: page("Workouts", "Coach", "Workouts"),
    race: { label: "Race", open: (navigation, { raceId }) => navigation.navigate("Race", { raceId }) },
};

export default function CardActions({ card: { id, link, status }, onRate }) {
    const navigation = useNavigation();
    const { label, open } = LINKS[link.to];
    const isHelpful = status === "helpful";
    return (
        <View style={styles.actions}>
            <Chip
                role="checkbox"
                icon={ThumbsUp}
                label="Helpful"
                selected={isHelpful}
                onPress={() => onRate(isHelpful ? "read" : "helpful")}
            />
            <Chip
                icon={MessageCircle}
                label="Ask"
                aria-label="Ask about this card"
                onPress={() => navigation.navigate("CoachChat", { insightId: id })}
            />
            <ActionPill
                icon={ArrowUpRight}
                label={label}
                aria-label={`Open ${label}`}
                style={styles.link}
                onPress={() => open(navigation, link)}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    actions: { flexDirection: "row", flexWrap: "wrap", columnGap: space.sm, marginVertical: -space.xs },
    link: { marginLeft: "auto" },
});
