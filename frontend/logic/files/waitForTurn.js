import { connectivity, isOnline } from "../../../backend/data/connectivity.js";
import { unsentImports, unsentImportUploads } from "../../../backend/files/importActivity.js";
import { outbox } from "../../../backend/outbox/outbox.js";
import { useImportStore } from "../../state/importStore.js";
import { isRecording, useRecordingStore } from "../../state/recordingStore.js";
import breathe from "./breathe.js";

// Online, a short queue keeps whatever else the athlete logs from waiting behind a whole history.
// Photos and videos count too, or a second copy of all of an archive's would pile up on the phone.
const MOST_UNSENT = { online: 5, offline: 100 };

function obstacle() {
    if (isRecording()) return "recording";
    const unsent = [...unsentImports(), ...unsentImportUploads()].filter((entry) => !entry.refusal).length;
    if (isOnline(connectivity.getState())) return unsent >= MOST_UNSENT.online ? "upload" : null;
    return unsent >= MOST_UNSENT.offline ? "connection" : null;
}

const nextChange = () =>
    new Promise((resolve) => {
        const stops = [useRecordingStore, outbox, connectivity, useImportStore].map((store) =>
            store.subscribe(() => {
                stops.forEach((stop) => stop());
                resolve();
            }),
        );
    });

/** Resolves when the import may go on, or has been stopped. */
export default async function waitForTurn(isStopped) {
    await breathe();
    while (!isStopped()) {
        const waitingFor = obstacle();
        if (waitingFor !== useImportStore.getState().waitingFor) useImportStore.setState({ waitingFor });
        if (!waitingFor) return;
        await nextChange();
    }
}
