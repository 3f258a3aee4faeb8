import Banner from "../common/Banner.js";
import Button from "../common/Button.js";

/** The button of a `form` from useAuthForm, under its last failure. */
export default function AuthSubmit({ form, ...buttonProps }) {
    return (
        <>
            {form.error && <Banner tone="danger" message={form.error} />}
            <Button busy={form.busy} onPress={form.submit} {...buttonProps} />
        </>
    );
}
