import { useNavigation } from "@react-navigation/native";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import { useStore } from "zustand";

import { outbox } from "../../../../backend/outbox/outbox.js";
import Band from "../../common/Band.js";
import LinkRow from "../../common/LinkRow.js";

export default function DataSection() {
    const navigation = useNavigation();
    const unsent = useStore(outbox, ({ entries }) => entries.length);
    return (
        <Band flush title="Your data">
            <LinkRow
                icon={CloudUpload}
                title="Sync"
                value={unsent > 0 ? `${unsent} waiting` : "Up to date"}
                onPress={() => navigation.navigate("Outbox")}
            />
        </Band>
    );
}
