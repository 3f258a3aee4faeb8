import FileUp from "lucide-react-native/icons/file-up";
import Footprints from "lucide-react-native/icons/footprints";
import PenLine from "lucide-react-native/icons/pen-line";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";

import ActionSheet from "../../components/common/ActionSheet.js";
import Button from "../../components/common/Button.js";
import Screen from "../../components/common/Screen.js";
import PastActivitySheet from "../../components/routes/PastActivitySheet.js";
import RouteList from "../../components/routes/RouteList.js";

export default function Routes({ navigation }) {
    const [isAdding, setAdding] = useState(false);
    const [isChoosing, setChoosing] = useState(false);

    const ways = [
        { label: "Draw on the map", icon: PenLine, onPress: () => navigation.navigate("DrawRoute") },
        { label: "From a past activity", icon: Footprints, onPress: () => setChoosing(true) },
        { label: "Import a file", icon: FileUp, onPress: () => navigation.navigate("Import") },
    ];

    function reuse(activityId) {
        setChoosing(false);
        navigation.navigate("RouteFromActivity", { activityId });
    }

    return (
        <Screen title="Routes" footer={<Button label="New route" icon={Plus} onPress={() => setAdding(true)} />}>
            <RouteList onChoose={({ id }) => navigation.navigate("RouteDetail", { routeId: id })} />
            <ActionSheet open={isAdding} onClose={() => setAdding(false)} title="New route" actions={ways} />
            <PastActivitySheet open={isChoosing} onClose={() => setChoosing(false)} onChoose={reuse} />
        </Screen>
    );
}
