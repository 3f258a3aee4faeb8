import Ban from "lucide-react-native/icons/ban";
import Flag from "lucide-react-native/icons/flag";
import UserMinus from "lucide-react-native/icons/user-minus";
import { useState } from "react";
import { blockAthlete } from "../../../../backend/social/ties.js";
import { followPath } from "../../../../shared/social/circle.js";
import useDocument from "../../../hooks/data/useDocument.js";
import useAthlete from "../../../hooks/session/useAthlete.js";
import useCircle from "../../../hooks/social/useCircle.js";
import useRemoveFollower from "../../../hooks/social/useRemoveFollower.js";
import useAction from "../../../hooks/useAction.js";
import { confirm } from "../../../state/overlayStore.js";
import MenuButton from "../../common/MenuButton.js";
import ReportSheet from "../ReportSheet.js";

const BLOCKING =
    "You stop following each other, and neither of you can see the other's activities, follow, comment or mention. " +
    "The kudos and comments between you are deleted.";

export default function ProfileMenu({ profile }) {
    const { id: athleteId, displayName } = profile;
    const isFollower = useDocument(followPath(athleteId, useAthlete().id)).data?.status === "active";
    const isBlocked = useCircle().blocked.includes(athleteId);
    const [isReporting, setReporting] = useState(false);
    const remove = useRemoveFollower(athleteId);
    const block = useAction(async () => {
        const question = {
            title: `Block ${displayName}?`,
            message: BLOCKING,
            confirmLabel: "Block",
            destructive: true,
        };
        if (await confirm(question)) await blockAthlete(athleteId);
    });

    return (
        <>
            <MenuButton
                label="Options"
                disabled={block.busy || remove.busy}
                title={displayName}
                actions={[
                    isFollower && { label: "Remove follower", icon: UserMinus, onPress: remove.run },
                    { label: "Report", icon: Flag, onPress: () => setReporting(true) },
                    !isBlocked && { label: "Block", icon: Ban, destructive: true, onPress: block.run },
                ]}
            />
            <ReportSheet open={isReporting} onClose={() => setReporting(false)} athleteId={athleteId} />
        </>
    );
}
