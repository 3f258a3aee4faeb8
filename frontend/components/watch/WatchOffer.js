import CopyCheck from "lucide-react-native/icons/copy-check";
import Lock from "lucide-react-native/icons/lock";
import { StyleSheet, View } from "react-native";
import { HISTORY_DAYS } from "../../../shared/watch/connection.js";
import { space } from "../../theme/index.js";
import Intro from "../account/Intro.js";
import ListRow from "../common/ListRow.js";
import WatchSources from "./WatchSources.js";

/** The sources with what connecting them means, for a padded Screen. */
export default function WatchOffer() {
    return (
        <>
            <Intro
                title="Connect your watch"
                message="Finish a workout, and find it in Tercet with your sleep and HRV."
            />
            <View style={styles.edgeToEdge}>
                <WatchSources style={styles.sources} />
                <ListRow
                    icon={Lock}
                    color="secondary"
                    title="Your past stays private"
                    subtitle={`The last ${HISTORY_DAYS} days come along for your training load. Only you see them.`}
                />
                <ListRow
                    icon={CopyCheck}
                    color="secondary"
                    title="Each workout counts once"
                    subtitle="Even when your watch and your phone both record it."
                />
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    edgeToEdge: { marginHorizontal: -space.gutter },
    sources: { paddingVertical: space.sm },
});
