import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import Undo2 from "lucide-react-native/icons/undo-2";
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { distancesAlong } from "../../../shared/routes/course.js";
import { MIN_ROUTE_M } from "../../../shared/routes/routeShape.js";
import { distanceParts } from "../../../shared/units/format.js";
import Button from "../../components/common/Button.js";
import Chip from "../../components/common/Chip.js";
import Screen from "../../components/common/Screen.js";
import Stat from "../../components/common/Stat.js";
import PickingMap from "../../components/maps/PickingMap.js";
import RouteNameSheet from "../../components/routes/RouteNameSheet.js";
import useSaveNewRoute from "../../hooks/routes/useSaveNewRoute.js";
import useUnits from "../../hooks/session/useUnits.js";
import { space } from "../../theme/index.js";

export default function DrawRoute() {
    const units = useUnits();
    // Each step holds the points that one action added, so that Undo takes them back together.
    const [steps, setSteps] = useState([]);
    const [focus, setFocus] = useState(null);
    const [isNaming, setNaming] = useState(false);
    const save = useSaveNewRoute(steps.length > 0);

    const drawn = useMemo(() => [steps.flat()], [steps]);
    const [points] = drawn;
    const distanceM = distancesAlong(points).at(-1) ?? 0;
    const isAway = points.at(-1) !== points[0];
    const add = (added) => setSteps((earlier) => [...earlier, added]);

    const tools = [
        { label: "Undo", icon: Undo2, disabled: steps.length === 0, onPress: () => setSteps(steps.slice(0, -1)) },
        { label: "Close loop", icon: RotateCcw, disabled: !isAway, onPress: () => add([points[0]]) },
        {
            label: "Retrace",
            icon: ArrowLeftRight,
            disabled: !isAway,
            onPress: () => add(points.slice(0, -1).reverse()),
        },
    ];

    const footer = (
        <>
            <View style={styles.row}>
                {tools.map((tool) => (
                    <Chip key={tool.label} {...tool} />
                ))}
            </View>
            <View style={styles.row}>
                <Stat label="Distance" term="routeDistance" style={styles.half} {...distanceParts(distanceM, units)} />
                <Button
                    label="Next"
                    disabled={distanceM < MIN_ROUTE_M}
                    style={styles.half}
                    onPress={() => setNaming(true)}
                />
            </View>
        </>
    );

    return (
        <Screen title="Draw a route" back="close" scroll={false} footer={footer}>
            <PickingMap
                hint={points.length === 0 ? "Tap where the route starts" : "Tap each turn along the way"}
                route={drawn}
                waypoints={points}
                focus={focus}
                onFocus={setFocus}
                onPick={(place) => add([place])}
            />
            <RouteNameSheet
                open={isNaming}
                onClose={() => setNaming(false)}
                title="Name the route"
                onSave={(names) => save({ ...names, points, source: "drawn" })}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: space.sm },
    half: { flex: 1 },
});
