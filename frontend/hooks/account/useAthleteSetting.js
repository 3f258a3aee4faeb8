import updateAthlete from "../../../backend/account/updateAthlete.js";
import { notifyError } from "../../utils/notify.js";
import useAthlete from "../session/useAthlete.js";

/** `{ value, onChange }` for a control that saves one field of the user at once. */
export default function useAthleteSetting(name) {
    return { value: useAthlete()[name], onChange: (value) => updateAthlete({ [name]: value }).catch(notifyError) };
}
