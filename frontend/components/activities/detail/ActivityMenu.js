import { useNavigation } from "@react-navigation/native";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Eye from "lucide-react-native/icons/eye";
import Medal from "lucide-react-native/icons/medal";
import Pencil from "lucide-react-native/icons/pencil";
import Route from "lucide-react-native/icons/route";
import Share from "lucide-react-native/icons/share";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";

import deleteActivity from "../../../../backend/activities/deleteActivity.js";
import editActivity from "../../../../backend/activities/editActivity.js";
import useAction from "../../../hooks/useAction.js";
import useGoBack from "../../../hooks/useGoBack.js";
import { confirm } from "../../../state/overlayStore.js";
import { sizes } from "../../../theme/index.js";
import { notifyDone } from "../../../utils/notify.js";
import ActionSheet from "../../common/ActionSheet.js";
import IconButton from "../../common/IconButton.js";
import useExportActions from "../../files/useExportActions.js";

/** All that an owner can do with an activity. */
export default function ActivityMenu({ activity, onPreview }) {
    const navigation = useNavigation();
    const goBack = useGoBack();
    const [open, setOpen] = useState(false);
    const exportActions = useExportActions(activity);
    const { id: activityId, excludeFromRecords } = activity;

    const toggleRecords = useAction(async () => {
        await editActivity(activity, { excludeFromRecords: !excludeFromRecords });
        notifyDone(excludeFromRecords ? "It counts for your records again" : "It no longer counts for your records");
    });

    const remove = useAction(async () => {
        const isSure = await confirm({
            title: "Delete this activity?",
            message: `“${activity.title}” and its photos, videos, kudos and comments will be gone for good.`,
            confirmLabel: "Delete",
            destructive: true,
        });
        if (!isSure) return;
        goBack();
        await deleteActivity(activity);
        notifyDone("Activity deleted");
    });

    const story = {
        label: "Share to story",
        icon: Share,
        onPress: () => navigation.navigate("ShareStory", { activityId }),
    };
    const actions = [
        { label: "Edit", icon: Pencil, onPress: () => navigation.navigate("EditActivity", { activityId }) },
        story,
        activity.visibility !== "private" && { label: "Preview as others see it", icon: Eye, onPress: onPreview },
        activity.hasTrack && {
            label: "Make a route",
            icon: Route,
            onPress: () => navigation.navigate("RouteFromActivity", { activityId }),
        },
        ...exportActions,
        !activity.assisted && {
            label: excludeFromRecords ? "Include in records" : "Exclude from records",
            icon: Medal,
            onPress: toggleRecords.run,
        },
        { label: "Delete", icon: Trash, destructive: true, onPress: remove.run },
    ];

    return (
        <>
            <IconButton size={sizes.icon} {...story} />
            <IconButton icon={Ellipsis} label="Activity menu" onPress={() => setOpen(true)} />
            <ActionSheet open={open} onClose={() => setOpen(false)} title="Activity" actions={actions} />
        </>
    );
}
