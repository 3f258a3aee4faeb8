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

/** Each is a disc `size` across inside a ring; a halo is a faint disc three times as wide. */
export const DOTS = {
    start: { color: colors.success, ring: mapColors.casing, size: 11 },
    finish: { color: colors.white, ring: mapColors.casing, size: 11 },
    waypoint: { color: colors.white, ring: mapColors.route, size: 5 },
    marker: { color: colors.white, ring: mapColors.casing, size: 12, halo: true },
    position: { color: colors.primary, ring: colors.white, size: 13, halo: true },
};

export const RING_WIDTH = 2.5;
export const HALO_OPACITY = 0.22;
