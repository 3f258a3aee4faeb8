/**
 * What every data call works with: Firebase's `app`, `auth`, `db`, `mediaDb` and `functions`, the phone's `clock`,
 * `files` and `storage`, and the signed-in `uid`.
 */
export const connection = { uid: null };

export function connectBackend({ firebase, clock, files, storage }) {
    Object.assign(connection, firebase, { clock, files, storage });
}
