import { useEffect } from "react";

import { getServices } from "../../state/services.js";

export default function useKeepAwake(wanted) {
    useEffect(() => {
        if (!wanted) return undefined;
        const { keepAwake } = getServices();
        keepAwake.set(true);
        return () => {
            keepAwake.set(false);
        };
    }, [wanted]);
}
