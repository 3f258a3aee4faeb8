import LogOut from "lucide-react-native/icons/log-out";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { closeGroup, leaveGroup } from "../../../../backend/social/groups.js";
import useAthlete from "../../../hooks/session/useAthlete.js";
import useAction from "../../../hooks/useAction.js";
import useGoBack from "../../../hooks/useGoBack.js";
import { confirm } from "../../../state/overlayStore.js";
import MenuButton from "../../common/MenuButton.js";
import EditGroupSheet from "./EditGroupSheet.js";

/** What a member can do with a club or challenge, and what its owner can. */
export default function MembershipMenu({ kind, group }) {
    const { noun } = kind;
    const isOwner = group.ownerId === useAthlete().id;
    const goBack = useGoBack();
    const [isEditing, setEditing] = useState(false);

    const end = useAction(async (change, verb, message) => {
        const question = { title: `${verb} this ${noun}?`, message, confirmLabel: verb, destructive: true };
        if (!(await confirm(question))) return;
        await change(kind, group);
        goBack();
    });
    const leaving = isOwner
        ? "It passes to whoever joined first, or closes if nobody else is in it."
        : "Your totals leave its ranking.";
    const deleting = "It disappears for everyone, with its ranking. Activities stay as they are.";

    return (
        <>
            <MenuButton
                label="Options"
                title={group[kind.nameField]}
                actions={[
                    isOwner && { label: `Edit ${noun}`, icon: Pencil, onPress: () => setEditing(true) },
                    { label: `Leave ${noun}`, icon: LogOut, onPress: () => end.run(leaveGroup, "Leave", leaving) },
                    isOwner && {
                        label: `Delete ${noun}`,
                        icon: Trash,
                        destructive: true,
                        onPress: () => end.run(closeGroup, "Delete", deleting),
                    },
                ]}
            />
            <EditGroupSheet kind={kind} group={group} open={isEditing} onClose={() => setEditing(false)} />
        </>
    );
}
