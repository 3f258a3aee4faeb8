import Camera from "lucide-react-native/icons/camera";
import { StyleSheet, View } from "react-native";

import useAction from "../../hooks/useAction.js";
import pickProfilePicture from "../../logic/media/pickProfilePicture.js";
import { space } from "../../theme/index.js";
import { notifyError } from "../../utils/notify.js";
import ActionPill from "../common/ActionPill.js";
import Avatar from "../common/Avatar.js";

const FAILURE = { onError: () => notifyError("That could not be opened as a picture. Choose another.") };

export default function PictureField({ profile, picture, onChange }) {
    const choose = useAction(async () => onChange((await pickProfilePicture()) ?? picture), FAILURE);
    return (
        <View role="group" aria-label="Profile picture" style={styles.field}>
            <Avatar profile={{ ...profile, picture }} size={64} />
            <View style={styles.actions}>
                <ActionPill
                    label={picture ? "Change" : "Choose a picture"}
                    icon={Camera}
                    busy={choose.busy}
                    onPress={choose.run}
                />
                {Boolean(picture) && <ActionPill label="Remove" color="danger" onPress={() => onChange(null)} />}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    field: { flexDirection: "row", alignItems: "center", gap: space.lg },
    actions: { flex: 1, flexDirection: "row", flexWrap: "wrap", columnGap: space.sm },
});
