import { StyleSheet } from "react-native";
import { formatNumber } from "../../../../shared/units/format.js";
import { sizes, space } from "../../../theme/index.js";
import { formatDayTitle } from "../../../utils/formatDates.js";
import Avatar from "../../common/Avatar.js";
import Band from "../../common/Band.js";
import LinkRow from "../../common/LinkRow.js";
import StatGrid from "../../common/StatGrid.js";
import { READINESS_LOOKS } from "../../health/readinessLooks.js";
import { LOAD_READINGS } from "../../progress/loadLooks.js";
import ConcernTags from "./ConcernTags.js";
import WeekStrip from "./WeekStrip.js";

function statsOf({ load, readiness, week }) {
    const [loadNote, loadColor] = LOAD_READINGS[load.balance];
    const { label = readiness ? "No reading today" : "Not shared", color } = READINESS_LOOKS[readiness?.level] ?? {};
    const done = week.filter(({ outcome }) => outcome === "done").length;
    return [
        { label: "Load", term: "acuteLoad", value: formatNumber(load.acute), note: loadNote, color: loadColor },
        { label: "Readiness", term: "readiness", value: readiness?.score, note: label, color },
        {
            label: "This week",
            term: "weekCompletion",
            ...(week.length > 0
                ? { value: `${done} of ${week.length}`, note: "Workouts done" }
                : { note: "None planned" }),
        },
    ];
}

/** An athlete at a glance, from useStandings. */
export default function StandingCard({ standing, onPress }) {
    const { name, profile, lastActivity: last, today, week, concerns } = standing;
    return (
        <Band role="article" aria-label={name} style={styles.card}>
            <LinkRow
                leading={<Avatar profile={profile} size={sizes.target} />}
                title={name}
                subtitle={last ? `${formatDayTitle(last.day, today)} · ${last.title}` : "No activity shared yet"}
                onPress={onPress}
                style={styles.person}
            />
            <ConcernTags concerns={concerns} />
            <StatGrid stats={statsOf(standing)} columns={3} />
            <WeekStrip week={week} today={today} />
        </Band>
    );
}

const styles = StyleSheet.create({
    card: { paddingTop: space.sm, gap: space.sm },
    person: { paddingHorizontal: 0, paddingVertical: 0 },
});
