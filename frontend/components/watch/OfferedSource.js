import { View } from "react-native";
import ActionPill from "../common/ActionPill.js";
import ListRow from "../common/ListRow.js";

export default function OfferedSource({ icon, name, promise, connect }) {
    return (
        <View role="group" aria-label={name}>
            <ListRow icon={icon} title={name} subtitle={promise}>
                <ActionPill label="Connect" busy={connect.busy} onPress={connect.run} />
            </ListRow>
        </View>
    );
}
