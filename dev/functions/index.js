import createFunctions, { TRIGGERS } from "../../functions/src/createFunctions.js";
import createDevContext from "./createDevContext.js";
import withSecondTry from "./withSecondTry.js";

const triggers = Object.entries(TRIGGERS).map(([name, row]) => [name, { ...row, run: withSecondTry(row.run) }]);

export const tercet = createFunctions(createDevContext(), Object.fromEntries(triggers));
