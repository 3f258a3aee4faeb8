import TextField from "../forms/TextField.js";
import PasswordField from "./PasswordField.js";

export default function CredentialFields({ form, isNew }) {
    return (
        <>
            <TextField
                control={form.control}
                name="email"
                label="E-mail"
                keypad="email"
                enterKeyHint="next"
                submitBehavior="submit"
                onSubmitEditing={() => form.setFocus("password")}
            />
            <PasswordField form={form} isNew={isNew} />
        </>
    );
}
