import attendRecording from "../../logic/recording/attendRecording.js";
import RecordScreen from "../../screens/recording/RecordScreen.js";
import SensorsScreen from "../../screens/recording/SensorsScreen.js";

export default {
    routes: [
        { name: "Record", component: RecordScreen, path: "record", composer: true },
        { name: "Sensors", component: SensorsScreen, path: "sensors" },
    ],
    whileSignedIn: [attendRecording],
};
