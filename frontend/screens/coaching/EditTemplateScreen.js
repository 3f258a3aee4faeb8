import { saveTemplate } from "../../../backend/coaching/templates.js";
import WorkoutEditor from "../../components/coaching/builder/WorkoutEditor.js";
import useTemplate from "../../hooks/coaching/useTemplate.js";
import keepAsTemplate from "../../logic/coaching/keepAsTemplate.js";

export default function EditTemplateScreen({ route }) {
    const template = useTemplate(route.params.templateId);
    if (route.params.asCopy) return <WorkoutEditor noun="copy" result={template} save={keepAsTemplate} />;
    return <WorkoutEditor noun="template" result={template} save={(workout) => saveTemplate(workout, template.data)} />;
}
