import { colors, tint } from "./colors.js";

export const mapColors = {
    ground: "#10151D",
    groundLit: "#18212E",
    grid: tint(colors.accent, 0.07),
    casing: "#070A0F",
    control: tint(colors.input, 0.92),
    route: "#B79CFF",
    backdrop: "#56657C",
    zone: colors.success,
    zoneFill: tint(colors.success, 0.16),
};

/** Each is a disc `size` across inside a ring; a halo is a faint disc three times as wide; a `heading` adds an arrow. */
export const DOTS = {
    start: { color: colors.success, ring: mapColors.casing, size: 11 },
    finish: { color: colors.white, ring: mapColors.casing, size: 11 },
    waypoint: { color: colors.white, ring: mapColors.route, size: 5 },
    arrow: { color: mapColors.route, ring: mapColors.route, size: 10 },
    marker: { color: colors.white, ring: mapColors.casing, size: 12, halo: true },
    position: { color: colors.primary, ring: colors.white, size: 13, halo: true },
};

export const ARROW = {
    d: "M-3.2 1.6 0-2l3.2 3.6",
    fill: "none",
    stroke: mapColors.casing,
    strokeWidth: 2,
    strokeLinecap: "round",
    strokeLinejoin: "round",
};
export const RING_WIDTH = 2.5;
export const HALO_OPACITY = 0.22;
