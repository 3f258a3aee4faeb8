import CircleAlert from "lucide-react-native/icons/circle-alert";
import CloudCheck from "lucide-react-native/icons/cloud-check";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import Trash from "lucide-react-native/icons/trash";
import { FlatList } from "react-native";
import { useStore } from "zustand";
import { giveUpEntry, outbox, retryEntry } from "../../../backend/outbox/outbox.js";
import ActionPill from "../../components/common/ActionPill.js";
import EmptyState from "../../components/common/EmptyState.js";
import IconButton from "../../components/common/IconButton.js";
import ListRow from "../../components/common/ListRow.js";
import Screen from "../../components/common/Screen.js";
import useAthlete from "../../hooks/session/useAthlete.js";
import useToday from "../../hooks/session/useToday.js";
import useAction from "../../hooks/useAction.js";
import { confirm } from "../../state/overlayStore.js";
import { formatInstant } from "../../utils/formatDates.js";

async function askToDiscard(entry) {
    const message = `"${entry.label}" exists only on this phone. Discarding it cannot be undone.`;
    if (await confirm({ title: "Discard this entry?", message, confirmLabel: "Discard", destructive: true })) {
        await giveUpEntry(entry);
    }
}

function stateOf({ refusal }) {
    if (refusal === "data-loss") return "Damaged on this phone";
    return refusal ? "Refused by the server" : "Waiting";
}

function EntryRow({ entry }) {
    const savedAt = formatInstant(entry.queuedAt, useAthlete().timeZone, useToday());
    const discard = useAction(() => askToDiscard(entry));
    return (
        <ListRow
            icon={entry.refusal ? CircleAlert : CloudUpload}
            color={entry.refusal ? "danger" : "primary"}
            title={entry.label}
            subtitle={`${stateOf(entry)} · ${savedAt}`}
        >
            {Boolean(entry.refusal) && <ActionPill label="Retry" onPress={() => retryEntry(entry.id)} />}
            <IconButton icon={Trash} label={`Discard ${entry.label}`} onPress={discard.run} />
        </ListRow>
    );
}

export default function OutboxScreen() {
    const entries = useStore(outbox, (state) => state.entries);
    return (
        <Screen title="Waiting to send" scroll={false}>
            {entries.length > 0 ? (
                <FlatList data={entries} renderItem={({ item }) => <EntryRow entry={item} />} />
            ) : (
                <EmptyState
                    icon={CloudCheck}
                    title="Everything is sent"
                    message="What you log without a connection waits here until the server has it."
                />
            )}
        </Screen>
    );
}
