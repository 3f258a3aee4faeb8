import keepOnPhone from "../../../backend/offline/keepOnPhone.js";
import refreshWhenChanged from "../../../backend/offline/refreshWhenChanged.js";
import { gearTotalsPath } from "../../../shared/progress/paths.js";
import {
    allLoadYears,
    keptLedgerMonths,
    latestRaces,
    latestVolumeYears,
    ownGear,
    ownRoutines,
    weeklyGoals,
} from "../../../shared/queries/progress.js";
import GearScreen from "../../screens/gear/GearScreen.js";
import ProgressPage from "../../screens/progress/ProgressPage.js";
import EditRaceScreen from "../../screens/races/EditRaceScreen.js";
import NewRaceScreen from "../../screens/races/NewRaceScreen.js";
import RaceScreen from "../../screens/races/RaceScreen.js";
import RacesPage from "../../screens/races/RacesPage.js";
import EditRoutineScreen from "../../screens/routines/EditRoutineScreen.js";
import NewRoutineScreen from "../../screens/routines/NewRoutineScreen.js";
import RoutinesScreen from "../../screens/routines/RoutinesScreen.js";

export default {
    routes: [
        { name: "Gear", component: GearScreen, path: "gear" },
        { name: "Race", component: RaceScreen, path: "races/:raceId" },
        { name: "NewRace", component: NewRaceScreen, path: "races/new", composer: true },
        { name: "EditRace", component: EditRaceScreen, path: "races/:raceId/edit", composer: true },
        { name: "Routines", component: RoutinesScreen, path: "routines" },
        { name: "NewRoutine", component: NewRoutineScreen, path: "routines/new", composer: true },
        { name: "EditRoutine", component: EditRoutineScreen, path: "routines/:routineId", composer: true },
    ],
    pages: [
        { tab: "Progress", name: "Progress", label: "Progress", component: ProgressPage },
        { tab: "Progress", name: "Races", label: "Races", component: RacesPage },
    ],
    whileSignedIn: [
        keepOnPhone(latestRaces, weeklyGoals, ownRoutines, ownGear),
        keepOnPhone(allLoadYears, latestVolumeYears, ({ uid }) => gearTotalsPath(uid)),
        refreshWhenChanged(keptLedgerMonths, allLoadYears),
    ],
};
