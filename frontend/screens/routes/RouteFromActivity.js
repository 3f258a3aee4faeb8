import MapPinOff from "lucide-react-native/icons/map-pin-off";
import { useMemo, useState } from "react";
import { StyleSheet } from "react-native";

import { SPORTS } from "../../../shared/sports.js";
import Band from "../../components/common/Band.js";
import ChipRow from "../../components/common/ChipRow.js";
import Loaded from "../../components/common/Loaded.js";
import Screen from "../../components/common/Screen.js";
import TrackMap from "../../components/maps/TrackMap.js";
import RouteNameForm from "../../components/routes/RouteNameForm.js";
import useActivity from "../../hooks/activities/useActivity.js";
import useActivityPaths from "../../hooks/routes/useActivityPaths.js";
import useSaveNewRoute from "../../hooks/routes/useSaveNewRoute.js";
import useAthlete from "../../hooks/session/useAthlete.js";

const NO_TRACK = {
    icon: MapPinOff,
    title: "No track to use",
    message: "A route can be made from one of your own activities that has a map.",
};

function PathForm({ title, paths }) {
    const [chosen, setChosen] = useState(0);
    const [dirty, setDirty] = useState(false);
    const save = useSaveNewRoute(dirty);
    const { sport, points } = paths[chosen];
    const route = useMemo(() => [points], [points]);
    const parts = paths.map((path, value) => ({ value, label: value === 0 ? "All of it" : SPORTS[path.sport].noun }));

    return (
        <>
            <TrackMap label="Map of the route" route={route} interactive={false} style={styles.map} />
            <Band>
                {parts.length > 1 && <ChipRow label="Part" options={parts} value={chosen} onChange={setChosen} />}
                <RouteNameForm
                    name={title}
                    sport={sport}
                    onDirty={setDirty}
                    onSave={(names) => save({ ...names, points, source: "activity" })}
                />
            </Band>
        </>
    );
}

function ActivityPaths({ activity }) {
    return (
        <Loaded result={useActivityPaths(activity)} empty={NO_TRACK}>
            {(paths) => <PathForm title={activity.title} paths={paths} />}
        </Loaded>
    );
}

export default function RouteFromActivity({ route: { params } }) {
    const result = useActivity(params.activityId);
    const isOwn = result.data?.ownerId === useAthlete().id;
    return (
        <Screen title="Save as route" back="close">
            <Loaded result={isOwn ? result : { ...result, data: null }} empty={NO_TRACK}>
                {(activity) => <ActivityPaths key={activity.id} activity={activity} />}
            </Loaded>
        </Screen>
    );
}

const styles = StyleSheet.create({
    map: { height: 280 },
});
