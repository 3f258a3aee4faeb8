import { useNavigation } from "@react-navigation/native";
import Plus from "lucide-react-native/icons/plus";
import Button from "../../common/Button.js";
import Sheet from "../../common/Sheet.js";
import TemplateList from "./TemplateList.js";

/** Picks a template, or leads to the builder with `builderParams` (`{ athleteId, date }`). */
export default function TemplateSheet({ open, title, builderParams, onChoose, onClose }) {
    const navigation = useNavigation();

    function build() {
        onClose();
        navigation.navigate("NewWorkout", builderParams);
    }

    function choose(template) {
        onClose();
        onChoose(template);
    }

    return (
        <Sheet tall open={open} onClose={onClose} title={title}>
            <Button variant="secondary" icon={Plus} label="Build a new workout" onPress={build} />
            <TemplateList onChoose={choose} />
        </Sheet>
    );
}
