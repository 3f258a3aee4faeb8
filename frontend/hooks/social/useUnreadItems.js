import { unreadInboxItems } from "../../../shared/queries/social.js";
import useQuery from "../data/useQuery.js";
import useAthlete from "../session/useAthlete.js";

// A badge shows "99+" from here on.
const MOST_COUNTED = 100;

export default function useUnreadItems() {
    return useQuery(unreadInboxItems({ uid: useAthlete().id, limit: MOST_COUNTED })).data;
}
