import { DEMO_SETTINGS } from "../../project.js";

/** Tercet, as it is registered with the stand-in platform. */
export default function registeredClient(ports) {
    const functions = `http://127.0.0.1:${ports.functions}/${DEMO_SETTINGS.projectId}/us-central1`;
    return {
        id: "tercet-dev",
        secret: "tercet-dev-secret",
        redirectUri: `${functions}/tercet-watchCallback`,
        webhookUrl: `${functions}/tercet-watchWebhook`,
        webhookKey: Buffer.from("the stand-in platform's key"),
    };
}
