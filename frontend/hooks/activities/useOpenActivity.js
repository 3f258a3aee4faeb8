import { useNavigation } from "@react-navigation/native";

import keepListedActivity from "../../../backend/activities/keepListedActivity.js";

/** Opens an activity from its row in a list, so that it shows at once, and offline too. */
export default function useOpenActivity(activity) {
    const navigation = useNavigation();
    return async () => {
        await keepListedActivity(activity);
        navigation.navigate("ActivityDetail", { activityId: activity.id });
    };
}
