import keepOnPhone from "../../../backend/offline/keepOnPhone.js";
import { latestPlans, ownTemplates } from "../../../shared/queries/coaching.js";
import AthletesPage from "../../screens/coaching/AthletesPage.js";
import CoachAccessScreen from "../../screens/coaching/CoachAccessScreen.js";
import CoachedAthleteScreen from "../../screens/coaching/CoachedAthleteScreen.js";
import EditTemplateScreen from "../../screens/coaching/EditTemplateScreen.js";
import EditWorkoutScreen from "../../screens/coaching/EditWorkoutScreen.js";
import InviteAthleteScreen from "../../screens/coaching/InviteAthleteScreen.js";
import NewWorkoutScreen from "../../screens/coaching/NewWorkoutScreen.js";
import TemplateScreen from "../../screens/coaching/TemplateScreen.js";
import TemplatesScreen from "../../screens/coaching/TemplatesScreen.js";
import WorkoutScreen from "../../screens/coaching/WorkoutScreen.js";
import WorkoutsPage from "../../screens/coaching/WorkoutsPage.js";

export default {
    routes: [
        { name: "NewWorkout", component: NewWorkoutScreen, path: "workouts/new", composer: true },
        { name: "Workout", component: WorkoutScreen, path: "workouts/:uid/:planId" },
        { name: "EditWorkout", component: EditWorkoutScreen, path: "workouts/:uid/:planId/edit", composer: true },
        { name: "Templates", component: TemplatesScreen, path: "templates" },
        { name: "Template", component: TemplateScreen, path: "templates/:templateId" },
        { name: "EditTemplate", component: EditTemplateScreen, path: "templates/:templateId/edit", composer: true },
        { name: "InviteAthlete", component: InviteAthleteScreen, path: "coaching/invite" },
        { name: "CoachedAthlete", component: CoachedAthleteScreen, path: "coaching/:athleteId" },
        { name: "CoachAccess", component: CoachAccessScreen, path: "coaches/:coachId" },
    ],
    pages: [
        { tab: "Coach", name: "Workouts", label: "Workouts", component: WorkoutsPage },
        {
            tab: "Coach",
            name: "Athletes",
            label: "Athletes",
            component: AthletesPage,
            visible: ({ isCoach }) => isCoach,
        },
    ],
    whileSignedIn: [keepOnPhone(latestPlans, ownTemplates)],
};
