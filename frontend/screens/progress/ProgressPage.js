import { useDeferredValue } from "react";
import Page from "../../components/common/Page.js";
import PowerCurveCard from "../../components/progress/PowerCurveCard.js";
import PredictionsCard from "../../components/progress/PredictionsCard.js";
import RecordsCard from "../../components/progress/RecordsCard.js";
import TrainingLoadCard from "../../components/progress/TrainingLoadCard.js";
import Vo2maxCard from "../../components/progress/Vo2maxCard.js";
import WeeklyVolumeCard from "../../components/progress/WeeklyVolumeCard.js";

export default function ProgressPage() {
    // What starts below the fold waits until the top has been painted.
    const isTopPainted = useDeferredValue(true, false);
    return (
        <Page>
            <TrainingLoadCard />
            <PredictionsCard />
            {isTopPainted && (
                <>
                    <WeeklyVolumeCard />
                    <Vo2maxCard />
                    <PowerCurveCard />
                    <RecordsCard />
                </>
            )}
        </Page>
    );
}
