import { useNavigation } from "@react-navigation/native";
import Bell from "lucide-react-native/icons/bell";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import Search from "lucide-react-native/icons/search";
import { StyleSheet, View } from "react-native";
import useAthlete from "../../../hooks/session/useAthlete.js";
import useProfile from "../../../hooks/session/useProfile.js";
import useOpenProfile from "../../../hooks/social/useOpenProfile.js";
import useUnreadItems from "../../../hooks/social/useUnreadItems.js";
import { colors, sizes, space } from "../../../theme/index.js";
import AppText from "../../common/AppText.js";
import Avatar from "../../common/Avatar.js";
import IconButton from "../../common/IconButton.js";
import Tappable from "../../common/Tappable.js";
import { SORT_LABELS } from "./sorts.js";

export default function FeedTopBar({ sort, isChoosingSort, onChooseSort }) {
    const navigation = useNavigation();
    const { id: uid } = useAthlete();
    const profile = useProfile(uid);
    const openProfile = useOpenProfile();
    const unread = useUnreadItems();

    return (
        <View style={styles.bar}>
            <View style={styles.side}>
                <IconButton icon={Search} label="Search" onPress={() => navigation.navigate("Search")} />
            </View>
            <Tappable
                label={`Sort: ${SORT_LABELS[sort]}`}
                aria-expanded={isChoosingSort}
                onPress={onChooseSort}
                style={styles.sort}
            >
                <AppText variant="title" numberOfLines={1} style={styles.title}>
                    {SORT_LABELS[sort]}
                </AppText>
                <ChevronDown size={sizes.icon} color={colors.secondary} />
            </Tappable>
            <View style={styles.side}>
                <IconButton
                    icon={Bell}
                    label="Inbox"
                    badge={unread.length}
                    onPress={() => navigation.navigate("Inbox")}
                />
                <Tappable label="Your profile" onPress={() => openProfile(uid)} style={styles.avatar}>
                    <Avatar profile={profile} size={32} />
                </Tappable>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { height: sizes.header, flexDirection: "row", alignItems: "center", paddingHorizontal: space.sm },
    side: { width: 2 * sizes.target, flexDirection: "row" },
    sort: {
        flex: 1,
        height: sizes.target,
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: space.xs,
    },
    title: { flexShrink: 1 },
    avatar: { width: sizes.target, alignItems: "center", justifyContent: "center" },
});
