import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";

import useAuthAction from "./useAuthAction.js";

/** A form of e-mail, password or both, whose valid values go to `action`. */
export default function useAuthForm(schema, action, email = "") {
    const { control, handleSubmit, getValues, setFocus } = useForm({
        resolver: zodResolver(schema),
        defaultValues: { email, password: "" },
    });
    const { run, busy, error } = useAuthAction(action);
    return { control, getValues, setFocus, submit: handleSubmit(run), busy, error };
}
