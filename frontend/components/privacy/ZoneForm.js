import { zodResolver } from "@hookform/resolvers/zod";
import Trash from "lucide-react-native/icons/trash";
import { useMemo, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { z } from "zod/v3";

import { removePrivacyZone, savePrivacyZone } from "../../../backend/privacy/changePrivacyZones.js";
import { regionAround } from "../../../shared/geo/region.js";
import { MAX_ZONE_NAME_LENGTH } from "../../../shared/privacy/zones.js";
import useAction from "../../hooks/useAction.js";
import useGoBack from "../../hooks/useGoBack.js";
import useLeaveGuard from "../../hooks/useLeaveGuard.js";
import { confirm } from "../../state/overlayStore.js";
import Button from "../common/Button.js";
import IconButton from "../common/IconButton.js";
import Screen from "../common/Screen.js";
import FieldRow from "../forms/FieldRow.js";
import TextField from "../forms/TextField.js";
import PickingMap from "../maps/PickingMap.js";
import RadiusField from "./RadiusField.js";

const USUAL_RADIUS_M = 400;
const RADII_IN_VIEW = 3.5;
const SCHEMA = z.object({ name: z.string().trim().min(1, "Give the zone a name.") }).passthrough();

const regionOfZone = (centre, radiusM) =>
    centre && regionAround(centre, Math.max(radiusM, USUAL_RADIUS_M) * RADII_IN_VIEW);

/** The screen that adds a zone to the zones document `current`, or edits its `zone`. */
export default function ZoneForm({ current, zone }) {
    const { control, handleSubmit, setValue, formState } = useForm({
        resolver: zodResolver(SCHEMA),
        defaultValues: {
            name: zone?.name ?? (current?.zones.length ? "" : "Home"),
            centre: zone ? { lat: zone.lat, lng: zone.lng } : null,
            radiusM: zone?.radiusM ?? USUAL_RADIUS_M,
        },
    });
    const [centre, radiusM] = useWatch({ control, name: ["centre", "radiusM"] });
    const [focus, setFocus] = useState(() => regionOfZone(centre, radiusM));
    const circles = useMemo(() => (centre ? [{ ...centre, radiusM }] : []), [centre, radiusM]);
    const allowLeave = useLeaveGuard(formState.isDirty);
    const goBack = useGoBack();

    const { run: finish, busy } = useAction(async (change) => {
        await change();
        allowLeave();
        goBack();
    });
    const save = handleSubmit(({ name }) => finish(() => savePrivacyZone(current, { ...zone, ...circles[0], name })));
    const place = (picked) => setValue("centre", picked, { shouldDirty: true });

    function resize(nextM) {
        setValue("radiusM", nextM, { shouldDirty: true });
        if (centre) setFocus(regionOfZone(centre, nextM));
    }

    async function remove() {
        const message = "Others will see your tracks there again, on past activities too.";
        if (await confirm({ title: `Remove “${zone.name}”?`, message, confirmLabel: "Remove", destructive: true })) {
            await finish(() => removePrivacyZone(current, zone));
        }
    }

    return (
        <Screen
            title={zone ? "Edit zone" : "New zone"}
            back="close"
            scroll={false}
            actions={zone && <IconButton icon={Trash} label="Remove zone" color="danger" onPress={remove} />}
            footer={
                <>
                    <FieldRow>
                        <TextField
                            control={control}
                            name="name"
                            label="Name"
                            placeholder="Work"
                            maxLength={MAX_ZONE_NAME_LENGTH}
                        />
                        <RadiusField value={radiusM} onChange={resize} />
                    </FieldRow>
                    <Button label="Save zone" disabled={!centre} busy={busy} onPress={save} />
                </>
            }
        >
            <PickingMap
                hint={centre ? "Tap to move the zone" : "Tap the place to hide"}
                circles={circles}
                marker={centre}
                focus={focus}
                onFocus={setFocus}
                onPick={place}
                onLocated={place}
            />
        </Screen>
    );
}
