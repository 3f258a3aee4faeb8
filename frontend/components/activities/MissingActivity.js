import Lock from "lucide-react-native/icons/lock";

import Loaded from "../common/Loaded.js";
import Screen from "../common/Screen.js";
import Skeleton from "../common/Skeleton.js";

const GONE = { icon: Lock, title: "Activity not available", message: "It is private, or it has been deleted." };

/** The screen of an activity that is still loading, out of reach or gone. `result` is useActivity's. */
export default function MissingActivity({ result, ...screenProps }) {
    return (
        <Screen {...screenProps}>
            <Loaded
                result={{ ...result, data: null }}
                empty={GONE}
                denied={GONE}
                skeleton={<Skeleton rows={2} blockHeight={200} />}
            />
        </Screen>
    );
}
