import { tercetConfig } from "../app.config.js";

export default { ...tercetConfig("../assets"), platforms: ["ios", "android", "web"], web: { output: "single" } };
