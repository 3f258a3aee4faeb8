import keepAwake from "./keepAwake.js";
import location from "./location.js";
import phoneSettings from "./phoneSettings.js";
import sensors from "./sensors.js";
import speech from "./speech.js";
import vibration from "./vibration.js";

export default { keepAwake, location, phoneSettings, sensors, speech, vibration };
