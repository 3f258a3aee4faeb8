import { bodyForm, identityForm, limitsForm, regionForm, sportsForm } from "../../../../shared/account/profileForms.js";
import BodyFields from "../BodyFields.js";
import IdentityFields from "../IdentityFields.js";
import LimitFields from "../LimitFields.js";
import RegionFields from "../RegionFields.js";
import SportsField from "../SportsField.js";

export default [
    {
        title: "Welcome to Tercet",
        message: "First, how other athletes will know you.",
        form: identityForm,
        Fields: IdentityFields,
    },
    {
        title: "What do you train?",
        message: "Choose all that apply.",
        form: sportsForm,
        Fields: SportsField,
    },
    {
        title: "How do you measure?",
        message: "You can change these in Settings at any time.",
        form: regionForm,
        Fields: RegionFields,
    },
    {
        title: "About you",
        message: "Calories and training load depend on these. They never appear on your profile.",
        form: bodyForm,
        Fields: BodyFields,
    },
    {
        title: "Heart rate and power",
        message: "These set your zones. Leave one empty to start with an estimate.",
        form: limitsForm,
        Fields: LimitFields,
    },
];
