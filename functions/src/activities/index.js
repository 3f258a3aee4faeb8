import { moveBodyFigures } from "./moveBodyFigures.js";
import removeLeftovers from "./removeLeftovers.js";

export default {
    onActivity: (context, change) => Promise.all([removeLeftovers(context, change), moveBodyFigures(context, change)]),
};
