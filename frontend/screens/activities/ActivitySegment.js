import { useState } from "react";
import { StyleSheet } from "react-native";

import legLabels from "../../../shared/activities/legLabels.js";
import { SPORTS } from "../../../shared/sports.js";
import Totals from "../../components/activities/detail/Totals.js";
import LegAnalysis from "../../components/activities/detail/LegAnalysis.js";
import PreviewBanner from "../../components/activities/detail/PreviewBanner.js";
import MissingActivity from "../../components/activities/MissingActivity.js";
import Band from "../../components/common/Band.js";
import ChipRow from "../../components/common/ChipRow.js";
import Screen from "../../components/common/Screen.js";
import useActivity from "../../hooks/activities/useActivity.js";
import useFiguresShown from "../../hooks/activities/useFiguresShown.js";
import useAthlete from "../../hooks/session/useAthlete.js";
import { space } from "../../theme/index.js";

/** One segment of a multisport activity, shown as an activity of its own sport. */
export default function ActivitySegment({ navigation, route }) {
    const athlete = useAthlete();
    const result = useActivity(route.params?.activityId);
    const [asOthers, setAsOthers] = useState(route.params?.view === "others");
    const activity = result.data;
    const order = Number(route.params?.order);
    const leg = useFiguresShown(activity, asOthers).data?.legs[order];
    if (!leg) return <MissingActivity title="Segment" result={result} />;

    return (
        <Screen title={activity.title}>
            <ChipRow
                inset
                label="Segment"
                options={legLabels(activity.legs).map((label, value) => ({ label, value }))}
                value={order}
                onChange={(chosen) => navigation.setParams({ order: String(chosen) })}
                style={styles.segments}
            />
            {asOthers && <PreviewBanner onEnd={() => setAsOthers(false)} />}
            <Band title={SPORTS[leg.sport].label}>
                <Totals figures={leg} />
            </Band>
            <LegAnalysis
                activity={activity}
                order={order}
                asOthers={asOthers}
                onChangeView={athlete.id === activity.ownerId ? setAsOthers : undefined}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    segments: { marginBottom: space.sm },
});
