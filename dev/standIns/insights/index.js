import { useEffect, useState } from "react";
import ports from "../../browser/ports.js";

const BEHAVIOURS = {
    answer: "Answers",
    timeOut: "Times out",
    fail: "Fails",
    empty: "Replies with nothing",
    malformed: "Replies with nonsense",
    invent: "Invents a figure",
};

// Taken before airplane mode wraps it: these controls are not on the phone.
const send = globalThis.fetch.bind(globalThis);

async function askServer(options) {
    const response = await send(`http://127.0.0.1:${ports.ai}/behaviour`, options);
    return (await response.json()).behaviour;
}

/** With `whenSent`, only for requests that hold that text. */
const setAiBehaviour = (behaviour, whenSent) =>
    askServer({ method: "PUT", body: JSON.stringify({ behaviour, whenSent }) });

function Panel() {
    const [behaviour, setBehaviour] = useState("answer");
    useEffect(() => void askServer().then(setBehaviour), []);
    return (
        <fieldset>
            <legend>AI service</legend>
            <label>
                The stand-in
                <select value={behaviour} onChange={({ target }) => setAiBehaviour(target.value).then(setBehaviour)}>
                    {Object.entries(BEHAVIOURS).map(([value, label]) => (
                        <option key={value} value={value}>
                            {label}
                        </option>
                    ))}
                </select>
            </label>
            <p>It is no model: it fills set sentences from what it is sent.</p>
        </fieldset>
    );
}

export default { controls: { setAiBehaviour }, Panel };
