import { useState } from "react";
import { useSessionStore } from "../../../frontend/state/sessionStore.js";
import ports from "../../browser/ports.js";
import remoteControl, { PLATFORM_NAME } from "../../servers/watch/remote.js";
import healthPhone, { STORES, useHealthPhone, writeToStore } from "./healthPhone.js";

const WORKOUTS = {
    easyRun: "Run",
    intervalRun: "Intervals",
    ride: "Ride",
    poolSwim: "Pool swim",
    triathlon: "Triathlon",
    strength: "Strength",
};
const FAULTS = { error: "Fail with 503", throttle: "Fail with 429", hang: "Time out" };
const RECOVERED = "Requests work again. After a 429, Tercet first waits out its 30 seconds.";

function FinishWorkout({ onFinish }) {
    const [kind, setKind] = useState("easyRun");
    return (
        <>
            <select aria-label="Workout" value={kind} onChange={(event) => setKind(event.target.value)}>
                {Object.entries(WORKOUTS).map(([value, label]) => (
                    <option key={value} value={value}>
                        {label}
                    </option>
                ))}
            </select>
            <button onClick={() => onFinish({ kind })}>Finish the workout</button>
        </>
    );
}

function PlatformControls({ athlete: { id, timeZone } }) {
    const [note, setNote] = useState("Workouts end now, so two in a row overlap and may count as one.");
    const watch = remoteControl(`http://127.0.0.1:${ports.watch}`, id);
    function report(sent, words) {
        setNote("Asking the platform…");
        sent.then(
            (result) => setNote(words ?? result),
            (error) => setNote(error.message),
        );
    }
    const listed = (workouts) =>
        workouts.map(({ day, name }) => `${day} ${name}`).join(" · ") || "No workouts are planned.";

    return (
        <>
            <FinishWorkout
                onFinish={(workout) => report(watch.finishWorkout({ ...workout, timeZone }), "Workout uploaded.")}
            />
            <button onClick={() => report(watch.addNight({ timeZone }), "Night uploaded.")}>Add a night’s sleep</button>
            <button onClick={() => report(watch.workouts().then(listed))}>Show planned workouts</button>
            <button onClick={() => report(watch.expire(), "Expired. Tercet finds out at its next sync.")}>
                Expire the token
            </button>
            {Object.entries(FAULTS).map(([how, label]) => (
                <button key={how} onClick={() => report(watch.fail({ how }), "Requests fail until you press Recover.")}>
                    {label}
                </button>
            ))}
            <button onClick={() => report(watch.recover(), RECOVERED)}>Recover</button>
            <p>{note}</p>
        </>
    );
}

export default function WatchPanel() {
    const athlete = useSessionStore((session) => session.athlete);
    const { store, entries } = useHealthPhone();

    function changePhone({ target }) {
        useHealthPhone.setState({ store: target.value });
        location.reload();
    }

    return (
        <>
            <fieldset>
                <legend>Watch platform ({PLATFORM_NAME})</legend>
                {athlete ? <PlatformControls key={athlete.id} athlete={athlete} /> : <p>Sign in to get a watch.</p>}
            </fieldset>
            <fieldset>
                <legend>Health store</legend>
                <label>
                    This phone has
                    <select value={store} onChange={changePhone}>
                        {STORES.map((name) => (
                            <option key={name}>{name}</option>
                        ))}
                    </select>
                </label>
                <button onClick={() => healthPhone.ask()}>Permissions</button>
                <FinishWorkout onFinish={(workout) => writeToStore("workout", workout)} />
                <button onClick={() => writeToStore("night", { weightKg: 74.6, bodyFatPct: 14.2 })}>
                    Add a night and a weighing
                </button>
                <p>Entries: {entries.length}. Tercet reads them once the store is connected in Settings.</p>
            </fieldset>
        </>
    );
}
