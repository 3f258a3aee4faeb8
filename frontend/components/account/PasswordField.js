import { SHORTEST_PASSWORD } from "../../../shared/account/credentials.js";
import TextField from "../forms/TextField.js";

/** The password of a `form` from useAuthForm. `isNew` invites the phone to suggest one. */
export default function PasswordField({ form, isNew = false }) {
    return (
        <TextField
            secure
            control={form.control}
            name="password"
            label="Password"
            hint={isNew && `At least ${SHORTEST_PASSWORD} characters.`}
            autoComplete={isNew ? "new-password" : "current-password"}
            enterKeyHint="done"
            onSubmitEditing={form.submit}
        />
    );
}
