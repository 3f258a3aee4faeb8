import Clock from "lucide-react-native/icons/clock";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import Watch from "lucide-react-native/icons/watch";
import { StyleSheet, View } from "react-native";
import { retryPlanSync } from "../../../../backend/coaching/plans.js";
import { syncStatusOf } from "../../../../shared/coaching/plans.js";
import { MINUTE_MS } from "../../../../shared/time/days.js";
import useAction from "../../../hooks/useAction.js";
import { useMinuteStore } from "../../../state/minuteStore.js";
import { space } from "../../../theme/index.js";
import { notifyError } from "../../../utils/notify.js";
import ActionPill from "../../common/ActionPill.js";
import AppText from "../../common/AppText.js";
import Tag from "../../common/Tag.js";
import WaitingTag from "../../common/WaitingTag.js";
import { SYNC_FAILURES } from "./planLooks.js";

const OVERDUE_MS = 2 * MINUTE_MS;

const LOOKS = {
    pending: { label: "Sending to watch…", icon: Clock },
    sent: { label: "Sent to watch", icon: Watch, color: "success" },
    failed: { label: "Sync failed", icon: TriangleAlert, color: "warning" },
};

export default function SyncStatus({ plan }) {
    const status = syncStatusOf(plan);
    const isOverdue = useMinuteStore(({ now }) => Math.abs(now - plan.editedAt) > OVERDUE_MS);
    const retry = useAction(async () => {
        const { failure } = await retryPlanSync(plan);
        if (failure) notifyError(`Still not sent. ${SYNC_FAILURES[failure]}`);
    });

    if (plan.pending) return <WaitingTag />;
    return (
        <View role="status" aria-live="polite" style={styles.row}>
            <View style={styles.words}>
                <Tag {...LOOKS[status]} />
                {status === "failed" && (
                    <AppText variant="caption" color="secondary">
                        {SYNC_FAILURES[plan.syncFailure]}
                    </AppText>
                )}
            </View>
            {(status === "failed" || (status === "pending" && isOverdue)) && (
                <ActionPill icon={RefreshCw} label="Retry" busy={retry.busy} onPress={() => retry.run()} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: space.sm },
    words: { flex: 1, gap: space.xs },
});
