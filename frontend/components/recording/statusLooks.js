export default {
    recording: { label: "Recording", color: "live" },
    autoPaused: { label: "Auto-paused", color: "warning" },
    paused: { label: "Paused", color: "warning" },
    finished: { label: "Not saved yet", color: "accent" },
};
