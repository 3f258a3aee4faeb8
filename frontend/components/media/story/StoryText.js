import { fontFaces } from "../../../theme/index.js";
import AppText from "../../common/AppText.js";
import { useGrid } from "./storyScale.js";

/** `size` is on the story's grid. `caps` makes it a spaced label in capitals. */
export default function StoryText({ size, face = "bold", caps = false, lines = 1, style, children, ...textProps }) {
    const lengths = useGrid()({ fontSize: size, lineHeight: size * 1.22, letterSpacing: caps ? size * 0.1 : 0 });
    return (
        <AppText
            allowFontScaling={false}
            numberOfLines={lines}
            style={[lengths, { fontFamily: fontFaces[face] }, style]}
            {...textProps}
        >
            {caps ? children.toUpperCase() : children}
        </AppText>
    );
}
