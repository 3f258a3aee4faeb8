import { createElement } from "react";

import { colorOf, sizes, sportColors } from "../../theme/index.js";
import IconDisc from "./IconDisc.js";
import { iconOfSport } from "./sportIcons.js";

/** `sport` is an id of shared/sports.js. With `disc`, `size` is the disc's. */
export default function SportIcon({ sport, size, color = sportColors[sport], disc = false }) {
    const icon = iconOfSport(sport);
    if (disc) return <IconDisc icon={icon} color={color} size={size} />;
    return createElement(icon, { size: size ?? sizes.icon, color: colorOf(color) });
}
