/**
 * What every data call works with: Firebase's `app`, `auth`, `db`, `mediaDb` and `functions`, the phone's `clock`,
 * `files`, `mediaFiles` and `storage`, and the signed-in `uid`.
 */
export const connection = { uid: null };

export function connectBackend({ firebase, clock, files, mediaFiles, storage }) {
    Object.assign(connection, firebase, { clock, files, mediaFiles, storage });
}
