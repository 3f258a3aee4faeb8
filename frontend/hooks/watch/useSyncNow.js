import describeAdded from "../../components/files/describeAdded.js";
import { notifyDone } from "../../utils/notify.js";
import useAction from "../useAction.js";

/** Runs a sync that the athlete asked for, and says what it brought. */
export default function useSyncNow(name, sync) {
    return useAction(async () => {
        const added = describeAdded(await sync());
        notifyDone(added ? `From ${name}: ${added}` : `Nothing new from ${name}.`);
    }).run;
}
