import { useNavigation } from "@react-navigation/native";
import Archive from "lucide-react-native/icons/archive";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import FileUp from "lucide-react-native/icons/file-up";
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
            <LinkRow icon={FileUp} title="Import files" onPress={() => navigation.navigate("Import")} />
            <LinkRow icon={Archive} title="Export your data" onPress={() => navigation.navigate("ExportData")} />
        </Band>
    );
}
