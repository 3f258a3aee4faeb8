import CircleCheck from "lucide-react-native/icons/circle-check";
import { useWatch } from "react-hook-form";

import useHandleCheck from "../../hooks/account/useHandleCheck.js";
import { colors, sizes } from "../../theme/index.js";
import AppText from "../common/AppText.js";
import TextField from "../forms/TextField.js";

export default function IdentityFields({ control, ownHandle }) {
    const typed = useWatch({ control, name: "handle" });
    const check = useHandleCheck(typed === ownHandle ? "" : typed);
    return (
        <>
            <TextField control={control} name="displayName" label="Name" autoComplete="name" autoCapitalize="words" />
            <TextField
                control={control}
                name="handle"
                label="Handle"
                keypad="verbatim"
                leading={
                    <AppText variant="input" color="secondary">
                        @
                    </AppText>
                }
                trailing={check?.isFree && <CircleCheck size={sizes.icon} color={colors.success} />}
                hint={check?.isFree ? `@${check.handle} is available.` : "Others find and mention you by it."}
                error={check && !check.isFree && `@${check.handle} is taken. Choose another.`}
            />
        </>
    );
}
