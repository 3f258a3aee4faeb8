import { completedSplits, splitWords } from "../../../shared/recording/spokenSplits.js";
import { onRecordingProgress } from "../../state/recordingStore.js";
import { getServices } from "../../state/services.js";

export default function speakSplits() {
    let heard = null;
    onRecordingProgress((recording) => {
        const before = heard;
        heard = recording?.options.speakSplits
            ? { stage: recording.stageStarts.length, splits: completedSplits(recording) }
            : null;
        if (heard && before?.stage === heard.stage && heard.splits > before.splits) {
            getServices().speech.say(splitWords(recording, heard.splits));
        }
    });
}
