import CopyPlus from "lucide-react-native/icons/copy-plus";
import { planWorkout } from "../../../../backend/coaching/plans.js";
import { copiesForNextWeek } from "../../../../shared/coaching/plans.js";
import { countOf } from "../../../../shared/text/plurals.js";
import { addDays, dayRange } from "../../../../shared/time/days.js";
import usePlansOn from "../../../hooks/coaching/usePlansOn.js";
import useAction from "../../../hooks/useAction.js";
import { confirm } from "../../../state/overlayStore.js";
import Button from "../../common/Button.js";

/** Repeats the `plans` of the week from `monday` in the next one. It is absent once that week has them all. */
export default function CopyWeekButton({ athleteId, monday, plans, onCopied }) {
    const nextWeek = usePlansOn(athleteId, dayRange(addDays(monday, 7), addDays(monday, 13)));
    const copies = copiesForNextWeek(plans, nextWeek.data);

    const copy = useAction(async () => {
        const title = `Copy ${countOf(copies.length, "workout")} to the next week?`;
        const message = `Each keeps its weekday.${copies.length < plans.length ? " The rest are there already." : ""}`;
        if (!(await confirm({ title, message, confirmLabel: "Copy", icon: CopyPlus }))) return;
        for (const plan of copies) await planWorkout(plan, athleteId, plan.date);
        onCopied();
    });

    if (nextWeek.status === "loading" || copies.length === 0) return null;
    return <Button variant="plain" icon={CopyPlus} label="Copy to next week" onPress={() => copy.run()} />;
}
