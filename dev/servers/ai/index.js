// A stand-in for an AI service. It speaks the chat-completions protocol, and `PUT /behaviour` makes it misbehave.
import { once } from "node:events";
import { createServer } from "node:http";
import { json } from "node:stream/consumers";
import replyTo from "./replyTo.js";

const MODEL = "tercet-stand-in";
const KEY = "stand-in-key";
const CORS = { "access-control-allow-origin": "*", "access-control-allow-methods": "GET, PUT" };

const send = (response, status, body) =>
    response.writeHead(status, { ...CORS, "content-type": "application/json" }).end(JSON.stringify(body));

const refuse = (response, status, message) => send(response, status, { error: { message } });

const complete = (response, content) =>
    send(response, 200, {
        object: "chat.completion",
        model: MODEL,
        choices: [{ index: 0, message: { role: "assistant", content }, finish_reason: "stop" }],
    });

const BEHAVIOURS = {
    answer: (response, messages) => complete(response, replyTo(messages)),
    invent: (response, messages) => complete(response, replyTo(messages, "Your risk of a setback is 73.4 %.")),
    timeOut: () => null,
    fail: (response) => refuse(response, 500, "The stand-in was told to fail."),
    empty: (response) => complete(response, ""),
    malformed: (response) => response.end("<html>Bad gateway</html>"),
};

function createHandler() {
    // By a text that a request's last message holds, so that tests which run side by side each get their own.
    const behaviours = new Map([["", "answer"]]);

    async function control(request, response) {
        if (request.method === "PUT") {
            const { behaviour, whenSent = "" } = await json(request);
            if (!Object.hasOwn(BEHAVIOURS, behaviour)) return refuse(response, 400, "No such behaviour.");
            behaviours.set(whenSent, behaviour);
        }
        return send(response, 200, { behaviour: behaviours.get("") });
    }

    return async function handle(request, response) {
        if (request.url === "/behaviour") return control(request, response);
        if (request.method !== "POST" || request.url !== "/v1/chat/completions")
            return refuse(response, 404, "Not found.");
        if (request.headers.authorization !== `Bearer ${KEY}`) return refuse(response, 401, "Wrong key.");
        const { model, messages } = await json(request);
        if (model !== MODEL) return refuse(response, 404, "No such model.");
        const [, behaviour] = [...behaviours].findLast(([text]) => messages.at(-1).content.includes(text));
        return BEHAVIOURS[behaviour](response, messages);
    };
}

export default {
    // Only the functions call it, so it stays on this machine even when the emulators are opened to a phone.
    async start(ports) {
        const handle = createHandler();
        const server = createServer((request, response) =>
            handle(request, response).catch((error) => refuse(response, 400, error.message)),
        );
        await once(server.listen(ports.ai, "127.0.0.1"), "listening");
        return server;
    },
    settings: (ports) => ({
        AI_BASE_URL: `http://127.0.0.1:${ports.ai}/v1`,
        AI_MODEL: MODEL,
        AI_API_KEY: KEY,
        AI_TIMEOUT_SEC: "5",
    }),
};
