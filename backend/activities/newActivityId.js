import { connection } from "../connection.js";
import newId from "../data/newId.js";

export default function newActivityId() {
    return `${connection.uid}_${newId()}`;
}
