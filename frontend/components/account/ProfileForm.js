import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";

import {
    bioForm,
    bodyForm,
    identityForm,
    joinForms,
    limitsForm,
    sportsForm,
} from "../../../shared/account/profileForms.js";
import useToday from "../../hooks/session/useToday.js";
import useAction from "../../hooks/useAction.js";
import useGoBack from "../../hooks/useGoBack.js";
import useLeaveGuard from "../../hooks/useLeaveGuard.js";
import saveProfileEdits from "../../logic/account/saveProfileEdits.js";
import { notifyDone, notifyError } from "../../utils/notify.js";
import Band from "../common/Band.js";
import Button from "../common/Button.js";
import Screen from "../common/Screen.js";
import { SPORT_OPTIONS } from "../common/sportIcons.js";
import ChoiceField from "../forms/ChoiceField.js";
import TextField from "../forms/TextField.js";
import BodyFields from "./BodyFields.js";
import IdentityFields from "./IdentityFields.js";
import LimitFields from "./LimitFields.js";
import PictureField from "./PictureField.js";

const PARTS = [identityForm, bioForm, sportsForm, bodyForm, limitsForm];

export default function ProfileForm({ title, athlete, profile }) {
    const today = useToday();
    const goBack = useGoBack();
    const [opened] = useState({ athlete, profile });
    const { schema, defaultValues } = joinForms(PARTS, { ...opened.athlete, ...opened.profile }, today);
    const { control, handleSubmit, formState } = useForm({ resolver: zodResolver(schema), defaultValues });
    const [picture, setPicture] = useState(profile.picture);
    const allowLeave = useLeaveGuard(formState.isDirty || picture !== opened.profile.picture);

    const save = useAction(async (values) => {
        await saveProfileEdits(opened, { ...values, picture }, today);
        notifyDone("Profile saved");
        allowLeave();
        goBack();
    });
    const submit = handleSubmit(save.run, () => notifyError("Check the marked fields."));

    return (
        <Screen title={title} footer={<Button label="Save" busy={save.busy} onPress={submit} />}>
            <Band title="Public profile">
                <PictureField profile={profile} picture={picture} onChange={setPicture} />
                <IdentityFields control={control} ownHandle={profile.handle} />
                <TextField multiline control={control} name="bio" label="Bio" />
            </Band>
            <Band title="Sports">
                <ChoiceField multiple control={control} name="sports" options={SPORT_OPTIONS} />
            </Band>
            <Band title="Body" subtitle="Never shown on your profile.">
                <BodyFields control={control} athlete={opened.athlete} />
            </Band>
            <Band title="Heart rate and power" subtitle="Changes apply to new activities. Past ones keep their zones.">
                <LimitFields control={control} athlete={opened.athlete} />
            </Band>
        </Screen>
    );
}
