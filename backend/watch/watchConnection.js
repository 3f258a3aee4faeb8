import { MINUTE_MS } from "../../shared/time/days.js";
import callFunction from "../data/callFunction.js";

const ask = (action, input) => callFunction("watchConnection", { action, ...input }, { timeout: 9 * MINUTE_MS });

export const beginConnecting = () => ask("begin");

export const finishConnecting = ({ state, code }) => ask("finish", { state, code });

export const syncConnection = () => ask("sync");

export const disconnect = () => ask("disconnect");
