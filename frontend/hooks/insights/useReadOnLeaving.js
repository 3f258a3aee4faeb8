import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect, useRef } from "react";
import markInsightsRead from "../../../backend/insights/markInsightsRead.js";
import useOnline from "../session/useOnline.js";

/** Cards keep their "New" tag for as long as the page is open. */
export default function useReadOnLeaving(cards) {
    const online = useOnline();
    const unread = useRef([]);
    useEffect(() => {
        unread.current = online ? cards.filter(({ status }) => status === "new").map(({ id }) => id) : [];
    });
    useFocusEffect(useCallback(() => () => void markInsightsRead(unread.current), []));
}
