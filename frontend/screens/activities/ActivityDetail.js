import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { SPORTS } from "../../../shared/sports.js";
import ActivityByline from "../../components/activities/ActivityByline.js";
import ActivityTags from "../../components/activities/ActivityTags.js";
import ActivityMenu from "../../components/activities/detail/ActivityMenu.js";
import Totals from "../../components/activities/detail/Totals.js";
import LegAnalysis from "../../components/activities/detail/LegAnalysis.js";
import OwnerTags from "../../components/activities/detail/OwnerTags.js";
import PreviewBanner from "../../components/activities/detail/PreviewBanner.js";
import MissingActivity from "../../components/activities/MissingActivity.js";
import SegmentTable from "../../components/activities/SegmentTable.js";
import PlannedAgainstDone from "../../components/coaching/PlannedAgainstDone.js";
import AppText from "../../components/common/AppText.js";
import Band from "../../components/common/Band.js";
import Screen from "../../components/common/Screen.js";
import DuplicateNotice from "../../components/files/DuplicateNotice.js";
import MediaStrip from "../../components/media/MediaStrip.js";
import ActivityMap from "../../components/privacy/ActivityMap.js";
import RecordMedals from "../../components/progress/RecordMedals.js";
import DetailsSummary from "../../components/recording/details/DetailsSummary.js";
import ReactionBar from "../../components/social/ReactionBar.js";
import useActivity from "../../hooks/activities/useActivity.js";
import useFiguresShown from "../../hooks/activities/useFiguresShown.js";
import useAthlete from "../../hooks/session/useAthlete.js";
import { space } from "../../theme/index.js";

const MEDALS_IN_SUMMARY = 2;
const DETAILS_TITLES = { exercises: "Exercises", climbs: "Climbs", stations: "Runs and stations", pool: "Pool" };

function Summary({ activity, isOwner, show }) {
    const shown = useFiguresShown(activity, !isOwner).data;
    const figures = shown.isMultisport ? shown : { ...shown.legs[0], ...shown };
    return (
        <Band role="region" aria-label="Summary" style={styles.summary}>
            <ActivityByline activity={activity} />
            <View style={styles.words}>
                <AppText role="heading" variant="display">
                    {activity.title}
                </AppText>
                {Boolean(activity.notes) && (
                    <AppText variant="paragraph" selectable>
                        {activity.notes}
                    </AppText>
                )}
            </View>
            {isOwner ? <OwnerTags activity={activity} /> : <ActivityTags activity={activity} />}
            <RecordMedals activity={activity} compact />
            <Totals figures={figures} />
            <MediaStrip activity={activity} />
            <ReactionBar key={show} activity={activity} show={show} />
        </Band>
    );
}

function Detail({ activity, show, navigation }) {
    const isOwner = useAthlete().id === activity.ownerId;
    const [asOthers, setAsOthers] = useState(false);
    const viewProps = { activity, asOthers, onChangeView: isOwner ? setAsOthers : undefined };
    const plan = !asOthers && <PlannedAgainstDone activity={activity} />;

    function openSegment(order) {
        const params = { activityId: activity.id, order: String(order), ...(asOthers && { view: "others" }) };
        navigation.navigate("ActivitySegment", params);
    }

    return (
        <Screen
            title={SPORTS[activity.sport].noun}
            actions={isOwner && <ActivityMenu activity={activity} onPreview={() => setAsOthers(true)} />}
        >
            {asOthers && <PreviewBanner onEnd={() => setAsOthers(false)} />}
            {isOwner && !asOthers && <DuplicateNotice activity={activity} />}
            <Summary activity={activity} isOwner={isOwner && !asOthers} show={show} />
            {activity.details && (
                <Band title={DETAILS_TITLES[Object.keys(activity.details)[0]]}>
                    <DetailsSummary details={activity.details} />
                </Band>
            )}
            {activity.isMultisport ? (
                <>
                    <Band title="Segments" subtitle="Tap a segment for its charts, splits and laps.">
                        <SegmentTable legs={activity.legs} onOpen={openSegment} />
                    </Band>
                    <ActivityMap {...viewProps} />
                    {plan}
                </>
            ) : (
                <LegAnalysis order={0} {...viewProps}>
                    {plan}
                </LegAnalysis>
            )}
            {activity.medals?.length > MEDALS_IN_SUMMARY && (
                <Band title="Personal records" term="records">
                    <RecordMedals activity={activity} />
                </Band>
            )}
        </Screen>
    );
}

export default function ActivityDetail({ navigation, route }) {
    const result = useActivity(route.params?.activityId);
    if (!result.data) return <MissingActivity title="Activity" result={result} />;
    return <Detail key={result.data.id} activity={result.data} show={route.params.show} navigation={navigation} />;
}

const styles = StyleSheet.create({
    summary: { paddingTop: space.md, paddingBottom: space.xs },
    words: { gap: space.xs },
});
