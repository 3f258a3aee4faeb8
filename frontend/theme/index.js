import { Dimensions, StyleSheet } from "react-native";
import { clamp } from "../../shared/arithmetic.js";

export * from "./colors.js";

const widthRatio = Dimensions.get("window").width / 390;
const scaled = (points, least = 0.9) => Math.round(points * clamp(widthRatio, least, 1.1));

export const fontFaces = {
    regular: "Outfit_400Regular",
    medium: "Outfit_500Medium",
    semiBold: "Outfit_600SemiBold",
    bold: "Outfit_700Bold",
    extraBold: "Outfit_800ExtraBold",
};

// Text grows on a large phone but never shrinks on a small one.
const typeStyle = (size, lineHeight, face, extra) => ({
    fontFamily: fontFaces[face],
    fontSize: scaled(size, 1),
    lineHeight: scaled(lineHeight, 1),
    letterSpacing: 0.2,
    ...extra,
});

const EVEN_DIGITS = { fontVariant: ["tabular-nums"], letterSpacing: 0 };

export const text = {
    hero: typeStyle(60, 70, "extraBold", EVEN_DIGITS),
    figureLarge: typeStyle(32, 40, "extraBold", EVEN_DIGITS),
    figure: typeStyle(22, 28, "bold", EVEN_DIGITS),
    figureSmall: typeStyle(16, 21, "bold", EVEN_DIGITS),
    display: typeStyle(25, 32, "bold"),
    title: typeStyle(18, 24, "bold"),
    heading: typeStyle(16, 22, "bold"),
    subheading: typeStyle(15, 20, "semiBold"),
    strong: typeStyle(14, 20, "bold"),
    body: typeStyle(14, 20, "medium"),
    paragraph: typeStyle(15, 22, "regular"),
    label: typeStyle(13, 18, "semiBold"),
    cell: typeStyle(13, 18, "medium", { ...EVEN_DIGITS, letterSpacing: 0.3 }),
    caption: typeStyle(12, 17, "regular"),
    overline: typeStyle(11, 15, "bold", { letterSpacing: 0.5, textTransform: "uppercase" }),
    tiny: typeStyle(11, 14, "semiBold"),
    // No line height: iOS would set a single-line input's text off centre.
    input: { fontFamily: fontFaces.medium, fontSize: scaled(16, 1) },
};

export const space = {
    xxs: 2,
    xs: 4,
    sm: scaled(8),
    md: scaled(12),
    lg: scaled(16),
    xl: scaled(24),
    xxl: scaled(32),
    gutter: scaled(18),
    betweenBands: scaled(12),
};

export const radius = { sm: 8, md: 12, lg: 18, dialog: 20, sheet: 26, footer: 40, pill: 999 };

export const sizes = {
    target: 44,
    control: 48,
    header: 52,
    hairline: StyleSheet.hairlineWidth,
    iconSmall: 16,
    icon: 20,
    iconLarge: 24,
    avatar: 38,
    // The footer and the recording strip float over the foot of a page.
    footerClearance: 160,
};

export const shadows = {
    floating: { boxShadow: "0 6px 24px rgba(0, 0, 0, 0.45)" },
};
