import FolderOpen from "lucide-react-native/icons/folder-open";
import { useState } from "react";
import Button from "../../components/common/Button.js";
import Screen from "../../components/common/Screen.js";
import EarlierImports from "../../components/files/EarlierImports.js";
import ImportButtons from "../../components/files/ImportButtons.js";
import ImportIntro from "../../components/files/ImportIntro.js";
import ImportResults from "../../components/files/ImportResults.js";
import useAction from "../../hooks/useAction.js";
import { pickAndImport } from "../../logic/files/importControls.js";
import { useImportStore } from "../../state/importStore.js";

export default function ImportScreen() {
    const job = useImportStore((state) => state.job);
    const [visibility, setVisibility] = useState("private");
    const pick = useAction(() => pickAndImport(visibility));

    if (job) {
        return (
            <Screen key={job.id} title="Import" footer={<ImportButtons job={job} />}>
                <ImportResults job={job} />
            </Screen>
        );
    }
    return (
        <Screen
            title="Import"
            footer={<Button label="Choose files" icon={FolderOpen} busy={pick.busy} onPress={pick.run} />}
        >
            <ImportIntro visibility={visibility} onVisibilityChange={setVisibility}>
                <EarlierImports />
            </ImportIntro>
        </Screen>
    );
}
