import MapPinOff from "lucide-react-native/icons/map-pin-off";

import { trackedActivities } from "../../../shared/queries/privacy.js";
import { formatDistance } from "../../../shared/units/format.js";
import usePagedQuery from "../../hooks/data/usePagedQuery.js";
import useAthlete from "../../hooks/session/useAthlete.js";
import useToday from "../../hooks/session/useToday.js";
import { formatDay } from "../../utils/formatDates.js";
import Button from "../common/Button.js";
import LinkRow from "../common/LinkRow.js";
import Loaded from "../common/Loaded.js";
import Sheet from "../common/Sheet.js";
import SportIcon from "../common/SportIcon.js";

const EMPTY = { icon: MapPinOff, title: "No activity with a map yet", message: "Record or import one outdoors first." };

function PastActivities({ onChoose }) {
    const { id: uid, units } = useAthlete();
    const today = useToday();
    const activities = usePagedQuery(trackedActivities({ uid }));

    const rowOf = ({ id, sport, title, day, distanceM }) => (
        <LinkRow
            key={id}
            leading={<SportIcon sport={sport} disc />}
            title={title}
            subtitle={`${formatDay(day, today)} · ${formatDistance(distanceM, units, sport)}`}
            onPress={() => onChoose(id)}
        />
    );

    return (
        <>
            <Loaded result={activities} empty={EMPTY}>
                {(rows) => rows.map(rowOf)}
            </Loaded>
            {activities.hasMore && (
                <Button label="Show older activities" variant="plain" onPress={activities.loadMore} />
            )}
        </>
    );
}

export default function PastActivitySheet({ onChoose, ...sheetProps }) {
    return (
        <Sheet title="Choose an activity" tall flush {...sheetProps}>
            <PastActivities onChoose={onChoose} />
        </Sheet>
    );
}
