import { CHALLENGE, groupPath, membershipPath, newGroup, newMembership } from "../../shared/social/groups.js";
import { searchTerms } from "../../shared/text/searchTerms.js";
import { connection } from "../connection.js";
import newId from "../data/newId.js";
import { tombstoneWrite } from "../outbox/logEntryWrites.js";
import { enqueue } from "../outbox/outbox.js";
import updateDocument from "../outbox/updateDocument.js";

const change = (verb, kind, group, writes) =>
    enqueue({ label: `${verb} ${group[kind.nameField]}`, subject: groupPath(kind, group.id), writes });

const joining = (kind, group) => ({
    path: membershipPath(kind, group.id, connection.uid),
    set: newMembership(kind, group, connection.uid, connection.clock.now()),
    counters: kind === CHALLENGE ? ["progress"] : [],
});

/** Creates a club or a challenge with its creator as the first member, and returns its id. */
export async function createGroup(kind, fields) {
    const group = { ...fields, id: newId() };
    const set = newGroup(kind, fields, connection.uid, connection.clock.now());
    const creating = { path: groupPath(kind, group.id), set, counters: ["memberCount"] };
    await change("Creating", kind, group, [creating, joining(kind, group)]);
    return group.id;
}

export function describeGroup(kind, groupId, { name, description }) {
    const changes = { [kind.nameField]: name, description, searchTerms: searchTerms(name) };
    return updateDocument(groupPath(kind, groupId), changes, `Editing ${name}`);
}

export const joinGroup = (kind, group) => change("Joining", kind, group, [joining(kind, group)]);

export const leaveGroup = (kind, group) =>
    change("Leaving", kind, group, [{ path: membershipPath(kind, group.id, connection.uid), remove: true }]);

export const closeGroup = (kind, group) =>
    change("Closing", kind, group, [
        { path: groupPath(kind, group.id), remove: true },
        tombstoneWrite(connection.uid, group.id, connection.clock.now()),
    ]);
