import BrowserMap from "./BrowserMap.js";

export default { services: { MapView: BrowserMap } };
