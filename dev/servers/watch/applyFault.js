const FAULTS = {
    error: (response) => response.sendStatus(503),
    throttle: (response, { retryAfterSec = 30 }) => response.set("retry-after", String(retryAfterSec)).sendStatus(429),
    hang() {},
    // The request takes effect, and its answer never arrives.
    loseAnswer(response, fault, next) {
        response.end = () => response.destroy();
        next();
    },
};

/** Notes a request on the account of its token, and fails it if the account's `fault` says so. */
export default function applyFault(request, response, next) {
    const { account } = response.locals;
    const line = `${request.method} ${request.originalUrl}`;
    account?.requests.push(line);
    const fault = account?.fault;
    if (!fault || !line.includes(fault.matching ?? "") || fault.times === 0) return next();
    if (fault.times) fault.times -= 1;
    return FAULTS[fault.how](response, fault, next);
}
