import showDialog, { BUTTON_STYLE } from "../showDialog.js";

/** The phone's in-app browser. */
export default async function askConsent(url) {
    const { close, closed } = showDialog(
        "Browser",
        `<form method="dialog" style="background: #e8eaee; font: 15px system-ui, sans-serif">
            <button style="${BUTTON_STYLE}; padding: 0 24px; background: none; outline: none">Cancel</button>
        </form>
        <iframe title="Consent page" src="${url}" style="display: block; width: 100%; height: 465px; border: 0; border-radius: 0; box-shadow: none"></iframe>`,
        "width: 320px; padding: 0",
    );
    const onMessage = ({ origin, data }) => origin === new URL(url).origin && close(data.returnUrl);
    addEventListener("message", onMessage);
    const { returnValue } = await closed;
    removeEventListener("message", onMessage);
    return returnValue || null;
}
