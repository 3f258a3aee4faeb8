import Check from "lucide-react-native/icons/check";
import Unlink from "lucide-react-native/icons/unlink";
import editActivity from "../../../../backend/activities/editActivity.js";
import { UNPLANNED } from "../../../../shared/coaching/plans.js";
import { logOfDays } from "../../../../shared/queries/activities.js";
import { addDays } from "../../../../shared/time/days.js";
import useActivity from "../../../hooks/activities/useActivity.js";
import useQuery from "../../../hooks/data/useQuery.js";
import useToday from "../../../hooks/session/useToday.js";
import useAction from "../../../hooks/useAction.js";
import { colors, sizes } from "../../../theme/index.js";
import { formatStart } from "../../../utils/formatDates.js";
import { notifyDone } from "../../../utils/notify.js";
import LinkRow from "../../common/LinkRow.js";
import Loaded from "../../common/Loaded.js";
import Sheet from "../../common/Sheet.js";
import SportIcon from "../../common/SportIcon.js";

const REACH_DAYS = 3;
const NONE_NEAR = { title: "No activity near this day", message: "Record or import it first." };

function Candidates({ plan, onClose }) {
    const today = useToday();
    const [fromDay, toDay] = [-REACH_DAYS, REACH_DAYS].map((count) => addDays(plan.date, count));
    const nearby = useQuery(logOfDays({ uid: plan.athleteId, fromDay, toDay }));
    const current = useActivity(plan.result?.activityId).data;

    const choose = useAction(async (activity) => {
        if (current && current.id !== activity?.id)
            await editActivity(current, { planId: activity ? null : UNPLANNED });
        if (activity) await editActivity(activity, { planId: plan.id });
        notifyDone(activity ? "Activity matched" : "Match removed");
        onClose();
    });

    return (
        <>
            <Loaded
                compact
                result={{ ...nearby, data: nearby.data.filter(({ duplicateOf }) => !duplicateOf) }}
                empty={NONE_NEAR}
            >
                {(activities) =>
                    activities.map((activity) => (
                        <LinkRow
                            key={activity.id}
                            leading={<SportIcon sport={activity.sport} disc />}
                            title={activity.title}
                            subtitle={formatStart(activity, today)}
                            chevron={false}
                            onPress={() => choose.run(activity)}
                        >
                            {activity.id === current?.id && (
                                <Check size={sizes.icon} color={colors.primary} aria-label="chosen" />
                            )}
                        </LinkRow>
                    ))
                }
            </Loaded>
            {current && (
                <LinkRow icon={Unlink} title="None of these" chevron={false} onPress={() => choose.run(null)} />
            )}
        </>
    );
}

/** Lets the athlete say which activity a plan was, such as one done a day late. */
export default function MatchSheet({ open, plan, onClose }) {
    return (
        <Sheet flush open={open} onClose={onClose} title="Which activity was it?">
            <Candidates plan={plan} onClose={onClose} />
        </Sheet>
    );
}
