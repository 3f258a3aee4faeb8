import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import UserPlus from "lucide-react-native/icons/user-plus";
import Users from "lucide-react-native/icons/users";
import { useState } from "react";
import { SectionList, StyleSheet } from "react-native";
import PendingInvitations from "../../components/coaching/athletes/PendingInvitations.js";
import StandingCard from "../../components/coaching/athletes/StandingCard.js";
import PageActions from "../../components/coaching/PageActions.js";
import PlanWorkoutSheets from "../../components/coaching/plans/PlanWorkoutSheets.js";
import Button from "../../components/common/Button.js";
import Heading from "../../components/common/Heading.js";
import Loaded from "../../components/common/Loaded.js";
import useStandings from "../../hooks/coaching/useStandings.js";
import { sizes, space } from "../../theme/index.js";

const NO_ATHLETES = {
    icon: Users,
    title: "No athletes yet",
    message: "Invite an athlete. Once they accept, you see their training here and can plan their workouts.",
};

const sectionsOf = (standings) =>
    [
        {
            title: "Needs attention",
            term: "needsAttention",
            data: standings.filter(({ concerns }) => concerns.length > 0),
        },
        { title: "On track", data: standings.filter(({ concerns }) => concerns.length === 0) },
    ].filter(({ data }) => data.length > 0);

export default function AthletesPage({ navigation }) {
    const standings = useStandings();
    const [planning, setPlanning] = useState(false);

    const actions = (
        <PageActions>
            {standings.data.length > 0 && (
                <Button icon={CalendarPlus} label="Assign" onPress={() => setPlanning(true)} />
            )}
            <Button
                variant="secondary"
                icon={UserPlus}
                label="Invite"
                onPress={() => navigation.navigate("InviteAthlete")}
            />
        </PageActions>
    );

    return (
        <>
            <SectionList
                sections={sectionsOf(standings.data)}
                keyExtractor={({ athleteId }) => athleteId}
                renderSectionHeader={({ section }) => (
                    <Heading inset title={`${section.title} · ${section.data.length}`} term={section.term} />
                )}
                renderItem={({ item }) => (
                    <StandingCard
                        standing={item}
                        onPress={() => navigation.navigate("CoachedAthlete", { athleteId: item.athleteId })}
                    />
                )}
                stickySectionHeadersEnabled={false}
                contentContainerStyle={styles.content}
                ListHeaderComponent={actions}
                ListEmptyComponent={<Loaded result={standings} empty={NO_ATHLETES} />}
                ListFooterComponent={PendingInvitations}
            />
            <PlanWorkoutSheets open={planning} onClose={() => setPlanning(false)} />
        </>
    );
}

const styles = StyleSheet.create({
    content: { paddingTop: space.sm, paddingBottom: sizes.footerClearance },
});
