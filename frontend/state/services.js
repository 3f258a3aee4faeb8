import { connectBackend } from "../../backend/connection.js";

let provided = null;

/** Called by an entry point before anything else, since a background launch runs without any view. */
export function provideServices(services) {
    provided = services;
    connectBackend(services);
}

export const getServices = () => provided;
