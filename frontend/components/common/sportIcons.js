import Activity from "lucide-react-native/icons/activity";
import ArrowRightLeft from "lucide-react-native/icons/arrow-right-left";
import Dumbbell from "lucide-react-native/icons/dumbbell";
import PersonCycling from "lucide-react-native/icons/person-cycling";
import PersonRunning from "lucide-react-native/icons/person-running";
import PersonSwimming from "lucide-react-native/icons/person-swimming";
import PersonWalking from "lucide-react-native/icons/person-walking";
import Shuffle from "lucide-react-native/icons/shuffle";
import Timer from "lucide-react-native/icons/timer";
import Svg, { Path } from "react-native-svg";

import { PICKABLE_SPORTS, SPORTS } from "../../../shared/sports.js";

const ring = (x, y, r) => `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;

/** An icon on lucide's 24-point grid, with its round 2-point stroke. */
const drawn = (...strokes) =>
    function DrawnIcon({ size, color, strokeWidth = 2 }) {
        return (
            <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
                <Path
                    d={strokes.join(" ")}
                    fill="none"
                    stroke={color}
                    strokeWidth={strokeWidth}
                    strokeLinecap="round"
                    strokeLinejoin="round"
                />
            </Svg>
        );
    };

const ICONS = {
    run: PersonRunning,
    bike: PersonCycling,
    swim: PersonSwimming,
    walk: PersonWalking,
    strength: Dumbbell,
    fitnessRace: Timer,
    other: Activity,
    multisport: Shuffle,
    transition: ArrowRightLeft,
    triathlon: drawn(ring(12, 6.5, 4), ring(6, 17, 4), ring(18, 17, 4)),
    ski: drawn(
        ring(15, 3, 1),
        "M20 10.5h-3.5L13.5 7.5 11 13l4 3v5",
        "M10 17l-2.5 4",
        "M13.5 7.5H9L3 16",
        "M3 21h16a3 3 0 0 0 3-2",
    ),
    paddle: drawn(ring(9, 5, 1), "M8.5 9 8 15", "M8.5 9 14 11", "M18 3l-8 17", "M2 15h20c-2 3-5 4-10 4s-8-1-10-4"),
    climb: drawn(
        ring(9, 5, 1),
        "M10 9v6l-2 6",
        "M10 9l4-2 2-4",
        "M10 9l-4 2-2-2",
        "M10 15l5-1 1 4",
        "M21 2l-1 7 2 5-2 8",
    ),
};

/** The icon component of a sport, for any `icon` prop. */
export const iconOfSport = (sport) => ICONS[SPORTS[sport].icon];

/** The sports that can be picked, as options for ChipRow, ChoiceField and SelectField. */
export const SPORT_OPTIONS = PICKABLE_SPORTS.map(({ id, label }) => ({ value: id, label, icon: iconOfSport(id) }));
