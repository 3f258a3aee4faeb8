import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import FileDown from "lucide-react-native/icons/file-down";
import Navigation from "lucide-react-native/icons/navigation";
import Pencil from "lucide-react-native/icons/pencil";
import RouteOff from "lucide-react-native/icons/route-off";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";

import deleteRoute from "../../../backend/routes/deleteRoute.js";
import editRoute from "../../../backend/routes/editRoute.js";
import { pointsOfRoute, reversedShape } from "../../../shared/routes/routeShape.js";
import Button from "../../components/common/Button.js";
import Loaded from "../../components/common/Loaded.js";
import MenuButton from "../../components/common/MenuButton.js";
import Screen from "../../components/common/Screen.js";
import RouteNameSheet from "../../components/routes/RouteNameSheet.js";
import RouteOverview from "../../components/routes/RouteOverview.js";
import useRoute from "../../hooks/routes/useRoute.js";
import useGoBack from "../../hooks/useGoBack.js";
import shareRouteGpx from "../../logic/files/shareRouteGpx.js";
import { logEvent } from "../../logic/recording/recorder.js";
import { confirm } from "../../state/overlayStore.js";
import { useRecordingStore } from "../../state/recordingStore.js";
import { notifyDone, notifyError } from "../../utils/notify.js";

const GONE = { icon: RouteOff, title: "Route not found", message: "It may have been deleted." };

export default function RouteDetail({ navigation, route: { params } }) {
    const result = useRoute(params.routeId);
    const route = result.data;
    const [isRenaming, setRenaming] = useState(false);
    const goBack = useGoBack();

    const share = () => shareRouteGpx({ ...route, points: pointsOfRoute(route) });

    async function reverse() {
        await editRoute(route, reversedShape(route));
        notifyDone("Route reversed");
    }

    async function remove() {
        const question = { title: `Delete “${route.name}”?`, message: "Activities that followed it are kept." };
        if (!(await confirm({ ...question, confirmLabel: "Delete", destructive: true }))) return;
        await deleteRoute(route);
        goBack();
    }

    async function rename(changes) {
        await editRoute(route, changes);
        setRenaming(false);
    }

    const actions = [
        { label: "Rename", icon: Pencil, onPress: () => setRenaming(true) },
        { label: "Reverse", icon: ArrowLeftRight, onPress: reverse },
        {
            label: "Export as GPX",
            icon: FileDown,
            subtitle: "The whole route, inside privacy zones too",
            onPress: share,
        },
        { label: "Delete", icon: Trash, destructive: true, onPress: remove },
    ];

    function follow() {
        const { recording } = useRecordingStore.getState();
        if (recording?.finished || recording?.setup.indoor) notifyError("Save or discard this recording first.");
        else if (recording) logEvent("route", { route });
        navigation.navigate("Record", { routeId: route.id }, { pop: true });
    }

    return (
        <Screen
            title={route?.name ?? "Route"}
            scroll={false}
            actions={route && <MenuButton label="Route options" title="Route options" actions={actions} />}
            footer={route && <Button label="Follow this route" icon={Navigation} onPress={follow} />}
        >
            <Loaded result={result} empty={GONE}>
                {() => <RouteOverview key={route.previewPolyline} route={route} />}
            </Loaded>
            <RouteNameSheet
                open={isRenaming}
                onClose={() => setRenaming(false)}
                title="Rename route"
                name={route?.name}
                sport={route?.sport}
                onSave={rename}
            />
        </Screen>
    );
}
