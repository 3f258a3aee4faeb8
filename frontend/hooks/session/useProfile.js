import { profilePath } from "../../../shared/account/paths.js";
import useDocument from "../data/useDocument.js";

/** Anyone's public profile, or null until it is known. */
export default function useProfile(uid) {
    return useDocument(uid ? profilePath(uid) : null).data;
}
