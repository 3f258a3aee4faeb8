import { getServices } from "../../state/services.js";
import useAuthAction from "../../hooks/account/useAuthAction.js";
import Banner from "../common/Banner.js";
import Button from "../common/Button.js";

/** Signs in at the third party and hands its grant to `onGrant`. Absent when no provider is set up. */
export default function ProviderButton({ verb = "Continue", onGrant }) {
    const { providerSignIn: provider } = getServices();
    const { run, busy, error } = useAuthAction(async () => {
        const grant = await provider.authorize().catch((cause) => {
            throw new Error(`${provider.label} could not sign you in. Check your connection and try again.`, { cause });
        });
        if (grant) await onGrant(grant);
    });

    if (!provider) return null;
    return (
        <>
            {error && <Banner tone="danger" message={error} />}
            <Button variant="light" label={`${verb} with ${provider.label}`} busy={busy} onPress={run} />
        </>
    );
}
