export const PLATFORM_NAME = "Demo Watch";

const CONTROLS = [
    "finishWorkout",
    "addNight",
    "addFile",
    "addSummary",
    "expire",
    "ageAccessToken",
    "fail",
    "recover",
    "workouts",
    "requests",
];

/**
 * The controls of one account on the stand-in platform at `address`. An athlete's account is named by their uid.
 * `fail` takes `{ how: "error" | "throttle" | "hang" | "loseAnswer", matching, times, retryAfterSec }`, all optional.
 */
export default function remoteControl(address, accountId) {
    const send = (control) => async (input) => {
        const body = JSON.stringify(input ?? {});
        return (await fetch(`${address}/controls/${accountId}/${control}`, { method: "POST", body })).json();
    };
    return Object.fromEntries(CONTROLS.map((control) => [control, send(control)]));
}
