export { countOf as default } from "../../../shared/text/plurals.js";
