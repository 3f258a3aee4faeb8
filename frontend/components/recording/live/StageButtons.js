import ChevronsRight from "lucide-react-native/icons/chevrons-right";
import Flag from "lucide-react-native/icons/flag";
import Undo2 from "lucide-react-native/icons/undo-2";

import { logEvent } from "../../../logic/recording/recorder.js";
import Button from "../../common/Button.js";
import BigButton from "../BigButton.js";
import { stageName } from "./stageLooks.js";

// A double tap must not skip a stage.
const SHORTEST_STAGE_SEC = 2;

export default function StageButtons({ recording: { stages, setup }, stage, paused }) {
    const next = stages[stage.index + 1];
    const onward = next
        ? {
              label: setup.sport === "triathlon" ? "Next segment" : "Next",
              hint: stageName(next),
              icon: ChevronsRight,
              onPress: () => logEvent("stage", { index: stage.index + 1 }),
          }
        : { label: "Stop the clock", hint: "At the end of the race", icon: Flag, onPress: () => logEvent("finish") };
    return (
        <>
            {stage.canUndo && (
                <Button
                    label={`Undo: back to ${stageName(stages[stage.index - 1])}`}
                    icon={Undo2}
                    variant="secondary"
                    onPress={() => logEvent("undoStage")}
                />
            )}
            <BigButton {...onward} disabled={paused || stage.durationSec < SHORTEST_STAGE_SEC} />
        </>
    );
}
