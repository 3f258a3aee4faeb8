import { stepProgress } from "../../../shared/recording/guidedSteps.js";
import { isHeld } from "../../../shared/recording/recording.js";
import nextCue from "../../../shared/recording/stepCues.js";
import { onRecordingProgress } from "../../state/recordingStore.js";
import { getServices } from "../../state/services.js";
import { tickRecording } from "./recorder.js";

const TICK_MS = 1000;

/** Speaks and buzzes a workout's steps. Fixes and readings keep it going; a timer does where there are none. */
export default function leadThroughSteps() {
    let cue = null;
    let timer = null;
    onRecordingProgress((recording) => {
        clearTimeout(timer);
        if (!recording) cue = null;
        if (!recording?.setup.workout || isHeld(recording)) return;

        const { clock, speech, vibration } = getServices();
        const progress = stepProgress(recording, clock.now());
        cue = nextCue(cue, progress, recording.setup);
        if (cue.words && recording.options.speakSteps) speech.say(cue.words);
        if (cue.words && cue.isNewStep) vibration.buzz();
        if (progress) timer = setTimeout(tickRecording, TICK_MS);
    });
}
