// A token names its account, grant and turn. One from a grant that the server has never seen is taken on trust, so the
// demo data can be connected without a consent, and stays so after a restart.
import { accountNamed } from "./accounts.js";

export const TOKEN_SECONDS = 3600;

export function tokenPair(accountId, grantedAt = Date.now(), turn = 0) {
    const token = (kind) => [kind, grantedAt, turn, accountId].join(":");
    return { accessToken: token("access"), refreshToken: token("refresh") };
}

/** `{ kind, turn, account, grant }`, or nothing for what is not a token. */
export function readToken(token) {
    const [, kind, grantedAt, turn, accountId] = /^(access|refresh):(\d+):(\d+):(.+)$/.exec(token) ?? [];
    if (!kind) return {};
    const account = accountNamed(accountId);
    if (!account.grants.has(grantedAt)) account.grants.set(grantedAt, { grantedAt, issued: +turn, used: +turn });
    return { kind, turn: +turn, account, grant: account.grants.get(grantedAt) };
}

const isStanding = (account, grant) => !grant.isRevoked && grant.grantedAt >= account.revokedAt;

export function acceptAccessToken({ kind, turn, account, grant }) {
    const isValid = kind === "access" && isStanding(account, grant) && turn === grant.issued && !account.mustRefresh;
    if (isValid) grant.used = turn;
    return isValid;
}

/** A refresh token works until its successor has been used. After that, presenting it revokes the whole grant. */
export function rotate({ kind, turn, account, grant }) {
    if (kind !== "refresh") return null;
    if (turn < grant.used) grant.isRevoked = true;
    if (!isStanding(account, grant)) return null;
    account.mustRefresh = false;
    return tokenPair(account.id, grant.grantedAt, ++grant.issued);
}
