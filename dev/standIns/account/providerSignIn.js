import showDialog, { BUTTON_STYLE } from "../showDialog.js";

const CONSENT_PAGE = `
    <form method="dialog" style="display: grid; gap: 10px; font: 15px/1.4 system-ui, sans-serif">
        <strong style="font-size: 20px">Demo ID</strong>
        <span>Tercet would like to know your name and e-mail address.</span>
        <label style="display: grid; gap: 4px; margin-bottom: 6px; font-size: 13px">Demo ID account
            <input name="account" type="email" required value="demo.provider@example.com"
                style="padding: 12px; border: 1px solid #767b85; border-radius: 10px; font-size: 15px">
        </label>
        <button value="allow" style="${BUTTON_STYLE}; background: #1a1d24; color: white">Allow</button>
        <button value="cancel" formnovalidate style="${BUTTON_STYLE}; background: #e8eaee">Cancel</button>
        <button value="fail" formnovalidate style="${BUTTON_STYLE}; background: none; color: #b42318">Simulate a failure</button>
    </form>`;

export default {
    label: "Demo ID",
    async authorize() {
        const dialog = await showDialog("Demo ID", CONSENT_PAGE).closed;
        const [choice, email] = [dialog.returnValue, dialog.querySelector("input").value];
        if (choice === "fail") throw new Error("server_error");
        if (choice !== "allow") return null;
        // The Auth emulator takes bare claims in place of a signed token.
        const claims = { sub: email, email, email_verified: true, name: "Demo Newcomer" };
        return { providerId: "google.com", idToken: JSON.stringify(claims) };
    },
};
