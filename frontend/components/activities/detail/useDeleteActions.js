import CopyMinus from "lucide-react-native/icons/copy-minus";
import Trash from "lucide-react-native/icons/trash";

import deleteActivity from "../../../../backend/activities/deleteActivity.js";
import { copiesOfActivity } from "../../../../shared/queries/files.js";
import { countOf } from "../../../../shared/text/plurals.js";
import useQuery from "../../../hooks/data/useQuery.js";
import useAction from "../../../hooks/useAction.js";
import useGoBack from "../../../hooks/useGoBack.js";
import { confirm } from "../../../state/overlayStore.js";
import { notifyDone } from "../../../utils/notify.js";

function questionOf({ title }, others) {
    const more = others.length > 0 ? ` So will ${countOf(others.length, "other record")} of this workout.` : "";
    return {
        title: "Delete this activity?",
        message: `“${title}” and its photos, videos, kudos and comments will be gone for good.${more}`,
        confirmLabel: "Delete",
        destructive: true,
    };
}

/** The menu's ways to delete an activity. Its uncounted copies go with it, or one would count in its place. */
export default function useDeleteActions(activity) {
    const goBack = useGoBack();
    const copies = useQuery(copiesOfActivity({ uid: activity.ownerId, activityId: activity.id })).data;

    const remove = useAction(async (others) => {
        if (!(await confirm(questionOf(activity, others)))) return;
        goBack();
        for (const record of [...others, activity]) await deleteActivity(record);
        notifyDone("Activity deleted");
    });

    return [
        copies.length > 0 && {
            label: "Delete only this record",
            subtitle: "Another record of the workout counts instead",
            icon: CopyMinus,
            destructive: true,
            onPress: () => remove.run([]),
        },
        { label: "Delete", icon: Trash, destructive: true, onPress: () => remove.run(copies) },
    ];
}
