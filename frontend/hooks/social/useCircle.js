import { useMemo } from "react";
import { circlePath, EMPTY_CIRCLE } from "../../../shared/social/circle.js";
import useDocument from "../data/useDocument.js";
import useAthlete from "../session/useAthlete.js";

/** Whom the athlete follows, has asked to follow and is blocked with, and the `status` and `retry` of that read. */
export default function useCircle() {
    const { data, status, retry } = useDocument(circlePath(useAthlete().id));
    return useMemo(() => ({ ...EMPTY_CIRCLE, ...data, status, retry }), [data, status, retry]);
}
