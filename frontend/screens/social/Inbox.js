import { useIsFocused } from "@react-navigation/native";
import Bell from "lucide-react-native/icons/bell";
import { useEffect, useState } from "react";
import { View } from "react-native";
import markInboxRead from "../../../backend/social/markInboxRead.js";
import { inboxItems } from "../../../shared/queries/social.js";
import Loaded from "../../components/common/Loaded.js";
import Screen from "../../components/common/Screen.js";
import InboxRow from "../../components/social/inbox/InboxRow.js";
import ShowMore from "../../components/social/ShowMore.js";
import usePagedQuery from "../../hooks/data/usePagedQuery.js";
import useAthlete from "../../hooks/session/useAthlete.js";
import useUnreadItems from "../../hooks/social/useUnreadItems.js";

const PAGE_SIZE = 30;
const NOTHING = {
    icon: Bell,
    title: "Nothing here yet",
    message: "Kudos, comments, mentions and follow requests arrive here.",
};

/** Marks what is unread as read while the screen shows, and returns the ids that were new on this visit. */
function useNewIds() {
    const unread = useUnreadItems();
    const isFocused = useIsFocused();
    const [arrivals, setArrivals] = useState([]);
    const newIds = arrivals.flat();
    const arrived = unread.map(({ id }) => id).filter((id) => !newIds.includes(id));
    if (isFocused && arrived.length > 0) setArrivals([...arrivals, arrived]);

    useEffect(() => {
        markInboxRead(arrivals.at(-1) ?? []);
    }, [arrivals]);
    return newIds;
}

export default function Inbox() {
    const paged = usePagedQuery(inboxItems({ uid: useAthlete().id, limit: PAGE_SIZE }));
    const newIds = useNewIds();

    return (
        <Screen title="Inbox">
            <Loaded result={paged} empty={NOTHING}>
                {(items) => (
                    <View role="list">
                        {items.map((item) => (
                            <InboxRow key={item.id} item={item} isNew={newIds.includes(item.id)} />
                        ))}
                        <ShowMore paged={paged} />
                    </View>
                )}
            </Loaded>
        </Screen>
    );
}
