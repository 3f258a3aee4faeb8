import { useNavigation } from "@react-navigation/native";
import Eye from "lucide-react-native/icons/eye";
import Medal from "lucide-react-native/icons/medal";
import Pencil from "lucide-react-native/icons/pencil";
import Route from "lucide-react-native/icons/route";
import Share from "lucide-react-native/icons/share";

import editActivity from "../../../../backend/activities/editActivity.js";
import { sizes } from "../../../theme/index.js";
import { notifyDone } from "../../../utils/notify.js";
import IconButton from "../../common/IconButton.js";
import MenuButton from "../../common/MenuButton.js";
import useExportActions from "../../files/useExportActions.js";
import useDeleteActions from "./useDeleteActions.js";

/** All that an owner can do with an activity. */
export default function ActivityMenu({ activity, onPreview }) {
    const navigation = useNavigation();
    const exportActions = useExportActions(activity);
    const deleteActions = useDeleteActions(activity);
    const { id: activityId, excludeFromRecords } = activity;

    async function toggleRecords() {
        await editActivity(activity, { excludeFromRecords: !excludeFromRecords });
        notifyDone(excludeFromRecords ? "It counts for your records again" : "It no longer counts for your records");
    }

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
            onPress: toggleRecords,
        },
        ...deleteActions,
    ];

    return (
        <>
            <IconButton size={sizes.icon} {...story} />
            <MenuButton label="Activity menu" title="Activity" actions={actions} />
        </>
    );
}
