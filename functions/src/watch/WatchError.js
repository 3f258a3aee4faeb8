/** `failure` is "notConnected", "expired" or "platform". With `waitMs`, the platform has asked to be left alone. */
export default class WatchError extends Error {
    name = "WatchError";

    constructor(failure, message = failure, { status, waitMs } = {}) {
        super(message);
        Object.assign(this, { failure, status, waitMs });
    }
}
