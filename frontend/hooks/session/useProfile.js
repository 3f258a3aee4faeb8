import useDocument from "../data/useDocument.js";

/** Anyone's public profile, or null until it is known. */
export default function useProfile(uid) {
    return useDocument(uid ? `profiles/${uid}` : null).data;
}
