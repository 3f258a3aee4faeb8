import { useNavigation } from "@react-navigation/native";
import Plus from "lucide-react-native/icons/plus";
import { useDeferredValue, useMemo, useState } from "react";
import { REPORT_LOAD_DAYS, dayReport } from "../../../shared/health/dayReport.js";
import { addDays } from "../../../shared/time/days.js";
import ActionPill from "../../components/common/ActionPill.js";
import Heading from "../../components/common/Heading.js";
import Page from "../../components/common/Page.js";
import Skeleton from "../../components/common/Skeleton.js";
import WaitingTag from "../../components/common/WaitingTag.js";
import DailyCards from "../../components/health/DailyCards.js";
import DaySwipe from "../../components/health/DaySwipe.js";
import DaySwitcher from "../../components/health/DaySwitcher.js";
import LoadNotice from "../../components/health/LoadNotice.js";
import ReadinessBand from "../../components/health/ReadinessBand.js";
import TrendsSection from "../../components/health/TrendsSection.js";
import useChosenDay from "../../hooks/health/useChosenDay.js";
import useHealthDays from "../../hooks/health/useHealthDays.js";
import useLoadsWithWaiting from "../../hooks/health/useLoadsWithWaiting.js";

export default function RecoveryPage() {
    const navigation = useNavigation();
    const choice = useChosenDay();
    const { day, today } = choice;
    const [spanDays, setSpanDays] = useState(30);
    const { days, document, results } = useHealthDays(day, { allYears: spanDays === null });
    const loads = useLoadsWithWaiting(addDays(day, -REPORT_LOAD_DAYS), day);
    const report = useMemo(() => dayReport({ days, loads: loads.data, day }), [days, loads.data, day]);
    const trendDays = useDeferredValue(days);
    // A score from half of its inputs would show, and then jump.
    const [latestDays, latestYears] = results;
    const isLoading = [latestDays, latestYears, loads].some(({ status }) => status === "loading");

    const actions = (
        <>
            {document?.pending && <WaitingTag />}
            <ActionPill icon={Plus} label="Add readings" onPress={() => navigation.navigate("HealthEntry", { day })} />
        </>
    );

    return (
        <>
            <DaySwitcher {...choice} />
            <Page>
                <LoadNotice results={[...results, loads]} />
                <DaySwipe {...choice}>
                    {isLoading ? <Skeleton rows={1} /> : <ReadinessBand report={report} />}
                    <Heading inset title="Readings" action={actions} />
                    {isLoading ? <Skeleton /> : <DailyCards report={report} day={day} />}
                </DaySwipe>
                {!isLoading && (
                    <TrendsSection days={trendDays} today={today} spanDays={spanDays} onChangeSpan={setSpanDays} />
                )}
            </Page>
        </>
    );
}
