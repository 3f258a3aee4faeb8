import ai from "./ai/index.js";
import watch from "./watch/index.js";

/**
 * The stand-ins for outside services. Each has `start(ports, host)`, which resolves with a listening node:http server, and
 * `settings(ports)`, the operator's settings that point a gateway at it.
 */
export default [watch, ai];
