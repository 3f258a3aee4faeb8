import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import LibraryBig from "lucide-react-native/icons/library-big";
import { useState } from "react";
import { View } from "react-native";
import { isActive } from "../../../shared/coaching/links.js";
import { outcomeOf } from "../../../shared/coaching/plans.js";
import CoachRow from "../../components/coaching/CoachRow.js";
import PageActions from "../../components/coaching/PageActions.js";
import PlanRow from "../../components/coaching/plans/PlanRow.js";
import PlanWorkoutSheets from "../../components/coaching/plans/PlanWorkoutSheets.js";
import TodayCard from "../../components/coaching/plans/TodayCard.js";
import Band from "../../components/common/Band.js";
import Button from "../../components/common/Button.js";
import Loaded from "../../components/common/Loaded.js";
import Page from "../../components/common/Page.js";
import ShowMore from "../../components/social/ShowMore.js";
import useLinks from "../../hooks/coaching/useLinks.js";
import useOwnPlans from "../../hooks/coaching/useOwnPlans.js";
import useAthlete from "../../hooks/session/useAthlete.js";
import useToday from "../../hooks/session/useToday.js";

const ROWS_AT_A_TIME = 10;
const NO_PLANS = {
    icon: CalendarPlus,
    title: "No workouts planned",
    message: "Plan one step by step, and follow it on your watch or this phone. Workouts from a coach appear here too.",
};

/** `paged` is the query that has further plans for this band. */
function PlanBand({ title, plans, paged }) {
    const [count, setCount] = useState(ROWS_AT_A_TIME);
    if (plans.length === 0) return null;
    return (
        <Band title={title}>
            <View role="list">
                {plans.slice(0, count).map((plan) => (
                    <PlanRow key={plan.id} plan={plan} withDay />
                ))}
            </View>
            <ShowMore
                paged={{
                    hasMore: count < plans.length || paged?.hasMore,
                    loadingMore: paged?.loadingMore,
                    loadMore() {
                        setCount(count + ROWS_AT_A_TIME);
                        if (count + ROWS_AT_A_TIME > plans.length) paged?.loadMore();
                    },
                }}
            />
        </Band>
    );
}

export default function WorkoutsPage({ navigation }) {
    const uid = useAthlete().id;
    const today = useToday();
    const plans = useOwnPlans();
    const invitations = useLinks("athlete").data.filter((link) => !isActive(link));
    const [planning, setPlanning] = useState(false);
    const isAhead = (plan) => outcomeOf(plan, today) === "planned";
    const ahead = plans.data.filter(isAhead).reverse();

    return (
        <Page>
            <PageActions>
                <Button
                    variant="secondary"
                    icon={CalendarPlus}
                    label="Plan workout"
                    onPress={() => setPlanning(true)}
                />
                <Button
                    variant="secondary"
                    icon={LibraryBig}
                    label="Templates"
                    onPress={() => navigation.navigate("Templates")}
                />
            </PageActions>
            {invitations.map((link) => (
                <Band key={link.id} flush>
                    <CoachRow link={link} />
                </Band>
            ))}
            <Loaded result={plans} empty={NO_PLANS}>
                {(all) => (
                    <>
                        {ahead
                            .filter(({ date }) => date === today)
                            .map((plan) => (
                                <TodayCard key={plan.id} plan={plan} />
                            ))}
                        <PlanBand title="Upcoming" plans={ahead.filter(({ date }) => date > today)} />
                        <PlanBand title="Past" plans={all.filter((plan) => !isAhead(plan))} paged={plans} />
                    </>
                )}
            </Loaded>
            <PlanWorkoutSheets open={planning} athleteId={uid} onClose={() => setPlanning(false)} />
        </Page>
    );
}
