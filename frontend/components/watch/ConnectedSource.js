import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { StyleSheet, View } from "react-native";
import useTimeAgo from "../../hooks/social/useTimeAgo.js";
import { space } from "../../theme/index.js";
import ActionPill from "../common/ActionPill.js";
import Banner from "../common/Banner.js";
import ListRow from "../common/ListRow.js";
import Tag from "../common/Tag.js";

const STATUSES = {
    connected: { label: "Connected", color: "success" },
    behind: { label: "Behind", color: "warning" },
    expired: { label: "Expired", color: "warning" },
};
const DISC_SIZE = 36;

/** A connected source. `sync` is the props of its main action, and `notices` are Banners' props. */
export default function ConnectedSource({ icon, name, status, lastSyncAt, sync, disconnect, notices }) {
    const timeAgo = useTimeAgo(lastSyncAt ?? 0);
    const lastSync = lastSyncAt ? `Last sync: ${timeAgo}` : "Not synced yet";
    return (
        <View role="group" aria-label={name}>
            <ListRow icon={icon} title={name} subtitle={sync.busy && status !== "expired" ? "Syncing…" : lastSync}>
                <Tag {...STATUSES[status]} />
            </ListRow>
            {notices.filter(Boolean).map((notice) => (
                <Banner key={notice.title} tone="warning" style={styles.notice} {...notice} />
            ))}
            <View style={styles.actions}>
                <ActionPill icon={RefreshCw} label="Sync now" {...sync} />
                <ActionPill color="secondary" label="Disconnect" busy={disconnect.busy} onPress={disconnect.run} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    notice: { marginHorizontal: space.gutter, marginBottom: space.sm },
    actions: {
        flexDirection: "row",
        flexWrap: "wrap",
        columnGap: space.sm,
        marginTop: -space.xs,
        paddingLeft: space.gutter + DISC_SIZE + space.md,
        paddingBottom: space.sm,
    },
});
