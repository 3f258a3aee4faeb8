import { Router, raw } from "express";
import { MIME_TYPES } from "../../../shared/files/fileNames.js";
import readWorkoutFile from "../../../shared/files/readWorkoutFile.js";
import applyFault from "./applyFault.js";
import { acceptAccessToken, readToken } from "./tokens.js";

function identify({ headers }, response, next) {
    Object.assign(response.locals, readToken(headers.authorization?.replace("Bearer ", "")));
    next();
}

function authorise(request, response, next) {
    if (acceptAccessToken(response.locals)) return next();
    return response.set("www-authenticate", 'Bearer error="invalid_token"').sendStatus(401);
}

/** A cursor is a position in the list, and the time before which nothing was asked for. */
function listChanges({ query }, response) {
    const [after, since] = query.cursor?.split(".").map(Number) ?? [0, Date.parse(query.since)];
    const waiting = response.locals.account.changes.filter(({ position, at }) => position > after && at >= since);
    const page = waiting.slice(0, query.limit);
    response.json({
        items: page.map(({ position, summary }) =>
            summary ? { type: "summary", ...summary } : { type: "file", id: String(position) },
        ),
        cursor: `${page.at(-1)?.position ?? after}.${since}`,
        hasMore: waiting.length > page.length,
    });
}

function sendFile({ params }, response) {
    const { bytes } = response.locals.account.changes.find(({ position }) => String(position) === params.id) ?? {};
    return bytes ? response.type(MIME_TYPES.fit).send(Buffer.from(bytes)) : response.sendStatus(404);
}

function putWorkout({ params, query, body }, response) {
    const [workout] = readWorkoutFile(body).workouts;
    if (!workout) return response.sendStatus(422);
    response.locals.account.workouts.set(params.id, {
        workoutId: params.id,
        day: query.day,
        name: query.name,
        workout,
    });
    return response.sendStatus(204);
}

const deleteWorkout = ({ params }, response) =>
    response.sendStatus(response.locals.account.workouts.delete(params.id) ? 204 : 404);

export default Router()
    .use(identify, applyFault, authorise)
    .get("/user", (request, response) => response.json({ id: response.locals.account.id }))
    .get("/changes", listChanges)
    .get("/files/:id", sendFile)
    .put("/workouts/:id", raw({ type: MIME_TYPES.fit }), putWorkout)
    .delete("/workouts/:id", deleteWorkout);
