import { create } from "zustand";
import setReaction from "../../backend/social/setReaction.js";
import { notifyError } from "../utils/notify.js";

const QUIET_MS = 400;

/** Path → whether the athlete wants that kudos or like given, from their tap until the outbox has it. */
export const useReactionStore = create(() => ({}));

const bursts = new Map();

async function send(reaction, isGiven) {
    const { path } = reaction;
    const { wasGiven } = bursts.get(path);
    bursts.delete(path);
    if (isGiven !== wasGiven) await setReaction(reaction, isGiven).catch(notifyError);
    if (!bursts.has(path)) useReactionStore.setState(({ [path]: sent, ...others }) => others, true);
}

/** Flips a reaction on screen at once. Taps in quick succession become one write, or none if they cancel out. */
export function toggleReaction(reaction, isGivenNow) {
    const { wasGiven = isGivenNow, timer } = bursts.get(reaction.path) ?? {};
    clearTimeout(timer);
    bursts.set(reaction.path, { wasGiven, timer: setTimeout(() => send(reaction, !isGivenNow), QUIET_MS) });
    useReactionStore.setState({ [reaction.path]: !isGivenNow });
}
