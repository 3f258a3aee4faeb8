import { usePreventRemove } from "@react-navigation/native";
import LockOpen from "lucide-react-native/icons/lock-open";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import liveFigures from "../../../../shared/recording/liveFigures.js";
import { liveDetailsKind } from "../../../../shared/recording/recording.js";
import useKeepAwake from "../../../hooks/recording/useKeepAwake.js";
import useLiveValue from "../../../hooks/recording/useLiveValue.js";
import useTickingNow from "../../../hooks/recording/useTickingNow.js";
import { logEvent } from "../../../logic/recording/recorder.js";
import { restFor } from "../../../logic/recording/restTimer.js";
import { haptic } from "../../../utils/haptics.js";
import Band from "../../common/Band.js";
import Screen from "../../common/Screen.js";
import Sheet from "../../common/Sheet.js";
import RouteGuidance from "../../routes/RouteGuidance.js";
import RoutePicker from "../../routes/RoutePicker.js";
import BigButton from "../BigButton.js";
import DetailsEditor from "../details/DetailsEditor.js";
import RecordingOptions from "../RecordingOptions.js";
import FigureBoard from "./FigureBoard.js";
import LapBand from "./LapBand.js";
import LiveControls from "./LiveControls.js";
import LiveHeader from "./LiveHeader.js";
import LiveMap from "./LiveMap.js";
import LiveNotices from "./LiveNotices.js";
import RaceSplits from "./RaceSplits.js";
import StageBand from "./StageBand.js";
import StepBand from "./StepBand.js";

const UNLOCK_HOLD_MS = 800;
const SCREEN_READER_PRESS = [{ name: "activate" }];

export default function LiveRecording({ recording }) {
    const { setup, options, stages, details } = recording;
    const { sport, indoor } = setup;
    const now = useTickingNow(recording.startAt);
    const figures = liveFigures(recording, now);
    const guidance = useLiveValue("guidance");
    const [locked, setLocked] = useState(false);
    const [choosing, setChoosing] = useState(false);
    useKeepAwake(options.keepAwake, "recording");
    usePreventRemove(locked, () => haptic("warning"));

    const kind = liveDetailsKind(recording);
    const isLed = recording.laps.length <= recording.steps.length;
    const hasLaps = !stages && [null, "pool"].includes(kind);
    const needsRoom = setup.route !== null || isLed || ["exercises", "climbs"].includes(kind);
    const unlock = () => setLocked(false);
    const footer = locked ? (
        <BigButton
            label="Hold to unlock"
            icon={LockOpen}
            haptic="warning"
            delayLongPress={UNLOCK_HOLD_MS}
            onLongPress={unlock}
            accessibilityActions={SCREEN_READER_PRESS}
            onAccessibilityAction={unlock}
        />
    ) : (
        <LiveControls recording={recording} figures={figures} hasLaps={hasLaps} isLed={isLed} />
    );
    const header = (
        <LiveHeader
            sport={sport}
            figures={figures}
            locked={locked}
            onLock={() => setLocked(true)}
            onOptions={() => setChoosing(true)}
        />
    );

    return (
        <Screen header={header} footer={footer} offlineBanner={false} contentStyle={styles.content}>
            <View style={[styles.body, locked && styles.untouchable]}>
                <LiveNotices />
                {guidance && <RouteGuidance guidance={guidance} />}
                {setup.workout && <StepBand recording={recording} now={now} />}
                {stages && <StageBand stages={stages} stage={figures.stage} />}
                <FigureBoard recording={recording} figures={figures} compact={needsRoom} />
                {kind === "stations" && (
                    <Band style={styles.details}>
                        <RaceSplits recording={recording} />
                    </Band>
                )}
                {hasLaps && !isLed && <LapBand lap={figures.lap} sport={sport} indoor={indoor} />}
                {kind && !stages && (
                    <Band style={styles.details}>
                        <DetailsEditor
                            sport={sport}
                            indoor={indoor}
                            value={details}
                            onChange={(next) => logEvent("details", { details: next })}
                            onSetDone={() => restFor(options.restSec)}
                        />
                    </Band>
                )}
                {!indoor && <LiveMap recording={recording} lastMove={recording.gps.motion?.anchor} />}
            </View>
            <Sheet open={choosing} onClose={() => setChoosing(false)} title="Options" flush>
                {!indoor && <RoutePicker value={setup.route} onChange={(route) => logEvent("route", { route })} />}
                <RecordingOptions
                    sport={sport}
                    indoor={indoor}
                    hasWorkout={Boolean(setup.workout)}
                    options={options}
                    onChange={(changes) => logEvent("options", { changes })}
                />
            </Sheet>
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: { paddingBottom: 0 },
    body: { flexGrow: 1 },
    untouchable: { pointerEvents: "none" },
    details: { flexGrow: 20, marginBottom: 0 },
});
