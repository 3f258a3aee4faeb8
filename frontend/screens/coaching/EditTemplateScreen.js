import { saveTemplate } from "../../../backend/coaching/templates.js";
import WorkoutEditor from "../../components/coaching/builder/WorkoutEditor.js";
import useTemplate from "../../hooks/coaching/useTemplate.js";

export default function EditTemplateScreen({ route }) {
    const template = useTemplate(route.params.templateId);
    return <WorkoutEditor noun="template" result={template} save={(workout) => saveTemplate(workout, template.data)} />;
}
