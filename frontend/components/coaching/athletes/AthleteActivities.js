import { View } from "react-native";
import { followedActivitiesByStart } from "../../../../shared/queries/social.js";
import usePagedQuery from "../../../hooks/data/usePagedQuery.js";
import LogRow from "../../activities/log/LogRow.js";
import Band from "../../common/Band.js";
import Loaded from "../../common/Loaded.js";
import ShowMore from "../../social/ShowMore.js";

const NOTHING_SHARED = { title: "No activities yet", message: "All but private ones will appear here." };

export default function AthleteActivities({ athleteId }) {
    const activities = usePagedQuery(followedActivitiesByStart({ ownerIds: [athleteId], sinceAt: 0, limit: 15 }));
    return (
        <Band title="Activities">
            <Loaded compact result={activities} empty={NOTHING_SHARED}>
                {(rows) => (
                    <View>
                        {rows.map((activity) => (
                            <LogRow key={activity.id} activity={activity} />
                        ))}
                        <ShowMore paged={activities} label="Show older" />
                    </View>
                )}
            </Loaded>
        </Band>
    );
}
