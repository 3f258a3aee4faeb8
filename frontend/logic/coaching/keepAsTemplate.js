import { saveTemplate } from "../../../backend/coaching/templates.js";
import { notifyDone } from "../../utils/notify.js";

export default async function keepAsTemplate(workout) {
    await saveTemplate(workout);
    notifyDone("Saved as a template");
}
