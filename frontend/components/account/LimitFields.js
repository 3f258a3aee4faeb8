import { useWatch } from "react-hook-form";

import { ESTIMABLE, estimateLimits } from "../../../shared/account/estimates.js";
import { LIMIT_FIELDS, bodyForm, joinForms, validValues } from "../../../shared/account/profileForms.js";
import useToday from "../../hooks/session/useToday.js";
import Tag from "../common/Tag.js";
import TextField from "../forms/TextField.js";

const WORDS = {
    hrRest: { label: "Resting heart rate", term: "hrRest" },
    hrMax: { label: "Maximum heart rate", term: "hrMax" },
    ftpW: { label: "Threshold power (FTP)", term: "ftp" },
};

/** An empty field shows the estimate that stands in for it. */
export default function LimitFields({ control, athlete }) {
    const today = useToday();
    const typed = useWatch({ control });
    const typedBody = validValues(joinForms([bodyForm], athlete, today).schema, typed);
    const estimates = estimateLimits({ ...athlete, ...typedBody }, today);
    return ESTIMABLE.map((name) => (
        <TextField
            key={name}
            control={control}
            name={name}
            keypad="integer"
            unit={LIMIT_FIELDS[name].unit}
            placeholder={String(estimates[name])}
            trailing={typed[name].trim() === "" && <Tag label="Estimate" color="warning" />}
            {...WORDS[name]}
        />
    ));
}
