import { StyleSheet, View } from "react-native";
import { space } from "../../theme/index.js";
import AppText from "../common/AppText.js";
import Band from "../common/Band.js";
import IconDisc from "../common/IconDisc.js";
import Loaded from "../common/Loaded.js";

/** A section that has nothing to show yet: the state of its `result`, or the `advice` on how to get its data. */
export default function WaitingSection({ result, icon, advice, children, ...bandProps }) {
    return (
        <Band {...bandProps}>
            <Loaded result={{ ...result, data: null }} compact>
                {() => (
                    <View style={styles.advice}>
                        <IconDisc icon={icon} size={44} />
                        <AppText color="secondary" style={styles.words}>
                            {advice}
                        </AppText>
                    </View>
                )}
            </Loaded>
            {result.status !== "loading" && children}
        </Band>
    );
}

const styles = StyleSheet.create({
    advice: { flexDirection: "row", alignItems: "center", gap: space.md },
    words: { flex: 1 },
});
