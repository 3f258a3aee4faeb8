import * as Speech from "expo-speech";

export default {
    // With an audio session of its own, iOS lowers any music while it speaks, with the screen locked too.
    say: (text) => Speech.speak(text, { language: "en", useApplicationAudioSession: false }),
};
