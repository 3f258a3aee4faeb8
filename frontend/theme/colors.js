/** A "#RRGGBB" colour at an opacity from 0 to 1. */
export const tint = (color, opacity) =>
    color +
    Math.round(opacity * 255)
        .toString(16)
        .padStart(2, "0");

const PRIMARY = "#2D9EFF";
const WHITE = "#FFFFFF";

export const colors = {
    page: "#090909",
    card: "#17171C",
    well: "#262930",
    input: "#2E3138",
    hairline: tint("#A2A2A2", 0.28),
    divider: tint(WHITE, 0.07),
    grid: tint(WHITE, 0.1),
    track: tint("#BBDBFF", 0.2),
    backdrop: tint("#000000", 0.6),
    white: WHITE,

    text: "#EAF0F7",
    secondary: "#A5AFBE",
    muted: "#96A1B2",

    primary: PRIMARY,
    // White on the primary blue has a contrast of only 2.8.
    onPrimary: "#0B111D",
    accent: "#7FBEFF",
    disc: "#1B2F4A",
    selected: tint(PRIMARY, 0.18),

    success: "#3FD396",
    warning: "#FFC874",
    danger: "#F87171",
    badge: "#DC2626",
    liked: "#FE5555",
    live: "#FF4D67",

    blue: "#80A6FF",
    pink: "#FF7CB5",
    amber: "#FFC874",
    gold: "#FFC83D",
    silver: "#D8DFEA",
    bronze: "#FF9555",
};

export const sportColors = {
    running: "#7FBEFF",
    cycling: "#FFC874",
    swimming: "#5EDCE6",
    triathlon: "#FF7CB5",
    walking: "#65E0A8",
    xcSkiing: "#C9DCFF",
    paddling: "#8FA2FF",
    strength: "#C3A2FF",
    fitnessRacing: "#D3E873",
    climbing: "#FF9F70",
    other: colors.secondary,
    multisport: "#FF7CB5",
    transition: colors.muted,
};

/** Zones 1 to 5. */
export const heartZoneColors = [colors.secondary, colors.blue, colors.success, colors.amber, colors.danger];

export const lapZoneColors = {
    warmup: colors.amber,
    interval: colors.pink,
    recovery: colors.success,
    cooldown: colors.blue,
};

export const macroColors = { protein: "#6C98FC", carbs: colors.pink, fat: colors.amber };

/** Lets a `color` prop take a name from `colors` as well as a colour. */
export const colorOf = (nameOrColor) => colors[nameOrColor] ?? nameOrColor;
