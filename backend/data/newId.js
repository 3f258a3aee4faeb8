import uuid from "./uuid.js";

export default function newId() {
    return uuid.v4();
}
