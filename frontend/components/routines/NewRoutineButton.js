import { useNavigation } from "@react-navigation/native";
import FilePlus from "lucide-react-native/icons/file-plus";
import ListChecks from "lucide-react-native/icons/list-checks";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { ROUTINE_KINDS, STARTER_ROUTINES } from "../../../shared/routines/routines.js";
import ActionSheet from "../common/ActionSheet.js";
import Button from "../common/Button.js";

export default function NewRoutineButton(buttonProps) {
    const navigation = useNavigation();
    const [choosing, setChoosing] = useState(false);
    const starters = Object.entries(STARTER_ROUTINES).map(([starter, { kind, title, texts }]) => ({
        icon: ListChecks,
        label: title,
        subtitle: `${ROUTINE_KINDS[kind]} · ${texts.length} items to start from`,
        onPress: () => navigation.navigate("NewRoutine", { starter }),
    }));
    const blank = { icon: FilePlus, label: "Blank routine", onPress: () => navigation.navigate("NewRoutine") };

    return (
        <>
            <Button label="New routine" icon={Plus} onPress={() => setChoosing(true)} {...buttonProps} />
            <ActionSheet
                open={choosing}
                onClose={() => setChoosing(false)}
                title="Start from"
                actions={[...starters, blank]}
            />
        </>
    );
}
