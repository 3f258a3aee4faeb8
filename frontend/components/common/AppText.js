import { Text } from "react-native";

import { colorOf, text } from "../../theme/index.js";

/** `variant` names a style in the theme's `text`; `color` is a name in `colors` or a colour. */
export default function AppText({ variant = "body", color = "text", align, style, ...textProps }) {
    return (
        <Text
            maxFontSizeMultiplier={text[variant].fontSize > 24 ? 1.2 : 2}
            style={[text[variant], { color: colorOf(color), textAlign: align }, style]}
            {...textProps}
        />
    );
}
