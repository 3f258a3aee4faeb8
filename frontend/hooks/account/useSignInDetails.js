import { useEffect, useState } from "react";

import signInDetails from "../../../backend/auth/signInDetails.js";

/** `{ displayName, hasPassword }`, or null until Firebase has restored the sign-in. */
export default function useSignInDetails() {
    const [details, setDetails] = useState(null);
    useEffect(() => {
        signInDetails().then(setDetails);
    }, []);
    return details;
}
