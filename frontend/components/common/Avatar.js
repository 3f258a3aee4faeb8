import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";

import { sum } from "../../../shared/arithmetic.js";
import { colors, radius, sizes, tint } from "../../theme/index.js";
import AppText from "./AppText.js";

const HUES = [colors.accent, colors.pink, colors.amber, colors.success, colors.blue, colors.bronze];

const initialsOf = (name) =>
    name
        .trim()
        .split(/\s+/, 2)
        .map((word) => Array.from(word)[0])
        .join("")
        .toUpperCase();

const hueOf = (name) => HUES[sum(Array.from(name), (letter) => letter.codePointAt(0)) % HUES.length];

/** A profile's picture or initials; an empty disc while `profile` is missing. The name beside it is what gets read out. */
export default function Avatar({ profile, size = sizes.avatar }) {
    const name = profile?.displayName ?? "";
    const hue = hueOf(name);
    return (
        <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor: tint(hue, 0.2) }]}>
            {profile?.picture ? (
                <Image source={{ uri: profile.picture }} style={StyleSheet.absoluteFill} />
            ) : (
                <AppText
                    variant="strong"
                    color={hue}
                    allowFontScaling={false}
                    style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
                >
                    {initialsOf(name)}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    disc: { borderRadius: radius.pill, overflow: "hidden", alignItems: "center", justifyContent: "center" },
});
