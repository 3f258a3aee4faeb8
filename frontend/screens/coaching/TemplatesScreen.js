import FileUp from "lucide-react-native/icons/file-up";
import Plus from "lucide-react-native/icons/plus";
import TemplateList from "../../components/coaching/workouts/TemplateList.js";
import Band from "../../components/common/Band.js";
import Button from "../../components/common/Button.js";
import LinkRow from "../../components/common/LinkRow.js";
import Screen from "../../components/common/Screen.js";

export default function TemplatesScreen({ navigation }) {
    return (
        <Screen
            title="Templates"
            footer={
                <Button icon={Plus} label="Build a new workout" onPress={() => navigation.navigate("NewWorkout")} />
            }
        >
            <Band title="Your templates">
                <TemplateList onChoose={({ id }) => navigation.navigate("Template", { templateId: id })} />
            </Band>
            <Band flush>
                <LinkRow
                    icon={FileUp}
                    title="Import FIT workouts"
                    subtitle="Each workout file becomes a template"
                    onPress={() => navigation.navigate("Import")}
                />
            </Band>
        </Screen>
    );
}
