import { useState } from "react";
import { chooseCourse, followGpx } from "./courses.js";
import { changeOutdoors, useCourse, useOutdoors, useOutputs } from "./outdoors.js";

const CHOICES = {
    access: {
        "Always allowed": "background",
        "Only while in use": "foreground",
        "Not asked yet": "unasked",
        Denied: "denied",
        "Approximate only": "approximate",
        "Location off": "off",
    },
    speedMps: {
        "Swim, 3.6 km/h": 1,
        "Walk, 5 km/h": 1.4,
        "Run, 12 km/h": 3.3,
        "Ride, 30 km/h": 8.3,
        "Descent, 65 km/h": 18,
    },
    playback: { "Real time": 1, "10 times as fast": 10, "60 times as fast": 60, Held: 0 },
    radio: { On: "ready", Off: "off", Denied: "denied" },
};

function Choice({ name, label }) {
    const value = useOutdoors((state) => state[name]);
    const labels = Object.keys(CHOICES[name]);
    return (
        <label>
            {label}
            <select
                value={labels.find((option) => CHOICES[name][option] === value)}
                onChange={(event) => changeOutdoors({ [name]: CHOICES[name][event.target.value] })}
            >
                {labels.map((option) => (
                    <option key={option}>{option}</option>
                ))}
            </select>
        </label>
    );
}

function Flag({ name, label }) {
    const on = useOutdoors((state) => state[name]);
    return (
        <label>
            <input type="checkbox" checked={on} onChange={() => changeOutdoors({ [name]: !on })} />
            {label}
        </label>
    );
}

function CoursePicker() {
    const course = useCourse((state) => state.course);
    const ended = useOutdoors(({ progress }) => progress >= course?.along.at(-1));
    const [problem, setProblem] = useState(null);

    async function pick({ target }) {
        const [file] = target.files;
        if (!file) return;
        try {
            followGpx(await file.text(), file.name);
            setProblem(null);
        } catch (error) {
            setProblem(`${file.name}: ${error.message}`);
        }
        target.value = "";
    }

    return (
        <>
            <p>
                Course: <code>{course?.name ?? "a generated 5 km loop"}</code>.{" "}
                {ended ? "It has ended: press Finish." : "It plays once you press Start."}
            </p>
            <label>
                GPX file
                <input type="file" accept=".gpx" onChange={pick} />
            </label>
            {course && <button onClick={() => chooseCourse(null)}>Back to the loop</button>}
            {problem && <p>{problem}</p>}
        </>
    );
}

export default function RecordingPanel() {
    const { said, buzzes, awake } = useOutputs();
    return (
        <>
            <fieldset>
                <legend>Location</legend>
                <CoursePicker />
                <Choice name="speedMps" label="Speed" />
                <Choice name="playback" label="Time" />
                <Choice name="access" label="Permission" />
                <Flag name="standingStill" label="Stand still" />
                <Flag name="signalLost" label="Lose the signal" />
            </fieldset>
            <fieldset>
                <legend>Sensors</legend>
                <Choice name="radio" label="Bluetooth" />
                <Flag name="strapInRange" label="Strap in range" />
                <Flag name="meterInRange" label="Power meter in range" />
            </fieldset>
            <fieldset>
                <legend>Speech and screen</legend>
                {said.length === 0 && <p>Nothing has been said.</p>}
                {said.slice(-3).map((text, index) => (
                    <p key={index}>“{text}”</p>
                ))}
                <p>
                    Vibrations: {buzzes}. The screen {awake ? "is kept awake" : "may sleep"}.
                </p>
            </fieldset>
        </>
    );
}
