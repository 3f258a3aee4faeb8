import Hourglass from "lucide-react-native/icons/hourglass";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Video from "react-native-video";

import useMediaFile from "../../hooks/media/useMediaFile.js";
import useMediaRecord from "../../hooks/media/useMediaRecord.js";
import { colors, radius, space, tint } from "../../theme/index.js";
import Ring from "../charts/Ring.js";
import ErrorState from "../common/ErrorState.js";
import Loaded from "../common/Loaded.js";
import Spinner from "../common/Spinner.js";
import MediaImage from "./MediaImage.js";
import PinchToZoom from "./PinchToZoom.js";

export const STILL_UPLOADING = { icon: Hourglass, title: "Still uploading", message: "It will appear here by itself." };

function Whole({ attachment, record, name, isCurrent, onRetry }) {
    const file = useMediaFile(attachment, isCurrent ? record : null);
    const [hasFailed, setFailed] = useState(false);
    const progress = <Ring share={file.share} label="Downloading" size={44} stroke={4} />;

    if (hasFailed) return <ErrorState title="This video did not play" onRetry={onRetry} />;
    if (file.data && record.kind === "video") {
        return (
            <Video
                source={{ uri: file.data }}
                controls
                resizeMode="contain"
                ignoreSilentSwitch="ignore"
                onError={() => setFailed(true)}
                style={StyleSheet.absoluteFill}
            />
        );
    }
    return (
        <>
            <View accessible role="img" aria-label={name} style={StyleSheet.absoluteFill}>
                <PinchToZoom>
                    <MediaImage uri={record.poster} fit="contain" />
                    {file.data && <MediaImage uri={file.data} fit="contain" />}
                </PinchToZoom>
            </View>
            {isCurrent && !file.data && (
                <View style={styles.notice}>
                    <Loaded compact result={file} skeleton={progress} />
                </View>
            )}
        </>
    );
}

/** A page of the viewer: the poster at once, and the whole photo or the playing video while it `isCurrent`. */
export default function FullMedia(props) {
    const result = useMediaRecord(props.attachment);
    const [tries, setTries] = useState(0);
    return (
        <View style={styles.page}>
            <Loaded result={result} empty={STILL_UPLOADING} skeleton={<Spinner />}>
                {(record) => <Whole key={tries} record={record} onRetry={() => setTries(tries + 1)} {...props} />}
            </Loaded>
        </View>
    );
}

const styles = StyleSheet.create({
    page: { flex: 1, alignItems: "center", justifyContent: "center", overflow: "hidden" },
    notice: { padding: space.md, borderRadius: radius.dialog, backgroundColor: tint(colors.page, 0.9) },
});
