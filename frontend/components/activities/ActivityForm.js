import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useEffectEvent } from "react";
import { useForm, useWatch } from "react-hook-form";
import { z } from "zod/v3";

import defaultTitle from "../../../shared/activities/defaultTitle.js";
import { LONGEST_NOTES, LONGEST_TITLE, UNCHOSEN } from "../../../shared/activities/ownerFields.js";
import { utcOffsetMin } from "../../../shared/time/days.js";
import useAttaching from "../../hooks/media/useAttaching.js";
import useAthlete from "../../hooks/session/useAthlete.js";
import useAction from "../../hooks/useAction.js";
import useLeaveGuard from "../../hooks/useLeaveGuard.js";
import Button from "../common/Button.js";
import Screen from "../common/Screen.js";
import ChoiceField from "../forms/ChoiceField.js";
import SwitchField from "../forms/SwitchField.js";
import TextField from "../forms/TextField.js";
import GearFields from "../gear/GearFields.js";
import MediaField from "../media/MediaField.js";
import NoZoneNotice from "../privacy/NoZoneNotice.js";
import EffortField from "./EffortField.js";
import { VISIBILITY_OPTIONS, visibilityOption } from "./visibilities.js";

const FIELD_NAMES = ["title", "notes", "media", "effort", "gearId", "legGear", "visibility", "hideMap"];

const textUpTo = (longest) => z.string().trim().max(longest, `Keep this to ${longest} characters.`);
const resolver = zodResolver(
    z.object({ title: textUpTo(LONGEST_TITLE), notes: textUpTo(LONGEST_NOTES) }).passthrough(),
);

function startingValues(saved, athlete) {
    const values = { ...UNCHOSEN, title: "", visibility: athlete.defaultVisibility, ...saved };
    return Object.fromEntries(FIELD_NAMES.map((name) => [name, values[name]]));
}

/**
 * The whole screen on which an activity is described, for Save, manual entry and edit. `draft` is its draft, or an
 * outline of it, and `saved` holds starting values. `onSave(fields, allowLeave)` stores it, and calls `allowLeave()`
 * before it navigates. `children` go above the fields and `after` below them; `dirty` says that they hold unsaved input.
 * `keepFields(values)` keeps every change, so that leaving loses nothing. Other props go to the Screen.
 */
export default function ActivityForm({
    draft,
    saved,
    onSave,
    keepFields,
    submitLabel = "Save activity",
    dirty = false,
    after,
    children,
    ...screenProps
}) {
    const athlete = useAthlete();
    const { control, handleSubmit, formState, resetField, subscribe, getValues, setValue } = useForm({
        resolver,
        defaultValues: startingValues(saved, athlete),
    });
    const [visibility, hideMap] = useWatch({ control, name: ["visibility", "hideMap"] });
    const hasTrack = Boolean(draft.hasTrack ?? draft.samples?.lat);
    const attaching = useAttaching({ getValues, setValue });
    const isPreparing = attaching.share !== null;
    const allowLeave = useLeaveGuard(dirty || (formState.isDirty && !keepFields) || isPreparing);
    const save = useAction(handleSubmit((fields) => onSave(fields, allowLeave)));
    const offsetMin = draft.utcOffsetMin ?? utcOffsetMin(draft.startAt, athlete.timeZone);

    const reportChange = useEffectEvent((values) => keepFields?.(values));
    useEffect(
        () => subscribe({ formState: { values: true }, callback: ({ values }) => reportChange(values) }),
        [subscribe],
    );

    return (
        <Screen
            padded
            footer={
                <Button
                    label={isPreparing ? "Preparing…" : submitLabel}
                    disabled={isPreparing}
                    busy={save.busy}
                    onPress={() => save.run()}
                />
            }
            {...screenProps}
        >
            {children}
            <TextField
                control={control}
                name="title"
                label="Title"
                placeholder={defaultTitle({ ...draft, utcOffsetMin: offsetMin })}
            />
            <TextField control={control} name="notes" label="Notes" placeholder="How did it go?" multiline />
            <MediaField control={control} attaching={attaching} activityId={saved?.id} />
            <EffortField control={control} name="effort" />
            <GearFields
                control={control}
                resetField={resetField}
                sport={draft.sport}
                sports={draft.segments.map(({ sport }) => sport)}
                isMultisport={draft.segments.length > 0}
                isNew={saved?.gearId === undefined}
            />
            <ChoiceField
                control={control}
                name="visibility"
                label="Who can see it"
                options={VISIBILITY_OPTIONS}
                hint={visibilityOption(visibility).hint}
            />
            {hasTrack && (
                <SwitchField control={control} name="hideMap" label="Hide map" hint="Others see only your stats." />
            )}
            {hasTrack && visibility !== "private" && !hideMap && <NoZoneNotice />}
            {after}
        </Screen>
    );
}
