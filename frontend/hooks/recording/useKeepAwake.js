import { useEffect } from "react";

import { getServices } from "../../state/services.js";

export default function useKeepAwake(wanted, tag) {
    useEffect(() => {
        if (!wanted) return undefined;
        const { keepAwake } = getServices();
        keepAwake.set(true, tag);
        return () => {
            keepAwake.set(false, tag);
        };
    }, [wanted, tag]);
}
