import signInWithPassword from "../../backend/auth/signInWithPassword.js";
import { connection } from "../../backend/connection.js";
import signOut from "../../frontend/logic/session/signOut.js";
import { useSessionStore } from "../../frontend/state/sessionStore.js";
import { notifyError } from "../../frontend/utils/notify.js";
import { DEMO_LOGINS, DEMO_PASSWORD } from "../logins.js";

const ROLES = ["Athlete", "Coach", "Follower"];

async function switchTo(email) {
    if (connection.uid) await signOut();
    await signInWithPassword({ email, password: DEMO_PASSWORD });
}

export default function TestLogins() {
    const current = useSessionStore(({ athlete }) => athlete?.email);
    return (
        <fieldset className="logins">
            <legend>Test logins</legend>
            {ROLES.map((role, index) => {
                const { email, displayName } = DEMO_LOGINS[index];
                return (
                    <button
                        key={role}
                        aria-pressed={email === current}
                        onClick={() => switchTo(email).catch(notifyError)}
                    >
                        <strong>{role}</strong> {displayName} <code>{email}</code>
                    </button>
                );
            })}
            <p>
                Click one, or sign in with the password <code>{DEMO_PASSWORD}</code>
            </p>
        </fieldset>
    );
}
