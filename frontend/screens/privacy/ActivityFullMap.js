import { StyleSheet } from "react-native";

import Loaded from "../../components/common/Loaded.js";
import Screen from "../../components/common/Screen.js";
import ActivityTrackMap from "../../components/privacy/ActivityTrackMap.js";
import useActivity from "../../hooks/activities/useActivity.js";
import useActivityTrack from "../../hooks/privacy/useActivityTrack.js";

const GONE = { title: "Activity not found", message: "It may have been deleted." };

function FullMap({ activity, view, leg }) {
    const shown = useActivityTrack(activity, { asOthers: view === "others", leg: leg ? Number(leg) : null });
    return <ActivityTrackMap shown={shown} style={styles.map} />;
}

export default function ActivityFullMap({ route: { params } }) {
    const result = useActivity(params.activityId);
    return (
        <Screen title={result.data?.title ?? "Map"} back="close" scroll={false}>
            <Loaded result={result} empty={GONE}>
                {(activity) => <FullMap activity={activity} view={params.view} leg={params.leg} />}
            </Loaded>
        </Screen>
    );
}

const styles = StyleSheet.create({
    map: { flex: 1 },
});
