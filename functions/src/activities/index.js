import removeLeftovers from "./removeLeftovers.js";

export default { onActivity: removeLeftovers };
