import { useEffect, useState } from "react";

import checkHandle from "../../../backend/account/checkHandle.js";
import createAccount from "../../../backend/account/createAccount.js";
import { withEstimates } from "../../../shared/account/estimates.js";
import { getServices } from "../../state/services.js";
import { useSessionStore } from "../../state/sessionStore.js";
import useToday from "../session/useToday.js";

const endOffer = () => useSessionStore.setState({ isOfferingWatch: false });

/** Gathers the answers of `stepCount` steps and creates the account after the last. A watch is then offered until `endOffer`. */
export default function useOnboarding(stepCount) {
    const today = useToday();
    const [index, setIndex] = useState(0);
    const [answers, setAnswers] = useState(() => ({ units: "metric", timeZone: getServices().clock.timeZone() }));

    useEffect(() => endOffer, []);

    async function finish(athlete) {
        const { watchPlatform, healthStore } = getServices();
        useSessionStore.setState({ isOfferingWatch: Boolean(watchPlatform) || (await healthStore.isAvailable()) });
        try {
            await createAccount(withEstimates(athlete, today));
        } catch (error) {
            // Someone took the handle while the other steps were being filled in.
            if (error.code === "already-exists") setIndex(0);
            throw error;
        }
    }

    async function next(values) {
        if (values.handle && !(await checkHandle(values.handle))) throw new Error("Choose a handle that is free.");
        const all = { ...answers, ...values };
        setAnswers(all);
        if (index < stepCount - 1) setIndex(index + 1);
        else await finish(all);
    }

    function back(values) {
        setAnswers({ ...answers, ...values });
        setIndex(index - 1);
    }

    return { index, answers, next, back, endOffer };
}
