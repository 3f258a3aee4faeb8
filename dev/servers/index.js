/**
 * The stand-ins for outside services. Each has `start(ports)`, which resolves with a listening node:http server, and
 * `settings(ports)`, the operator's settings that point a gateway at it.
 */
export default [];
