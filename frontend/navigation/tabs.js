import ChartLine from "lucide-react-native/icons/chart-line";
import HeartPulse from "lucide-react-native/icons/heart-pulse";
import House from "lucide-react-native/icons/house";
import Sparkles from "lucide-react-native/icons/sparkles";
import NewInsightDot from "../components/insights/NewInsightDot.js";

export default [
    { name: "Feed", path: "", icon: House, pageOrder: ["Feed"], hasOwnHeader: true },
    { name: "Progress", path: "progress/:page?", icon: ChartLine, pageOrder: ["Progress", "Log", "Races"] },
    { name: "Health", path: "health/:page?", icon: HeartPulse, pageOrder: ["Recovery", "Nutrition"] },
    {
        name: "Coach",
        path: "coach/:page?",
        icon: Sparkles,
        pageOrder: ["Insights", "Workouts", "Athletes"],
        Badge: NewInsightDot,
    },
];
