import Download from "lucide-react-native/icons/download";
import Images from "lucide-react-native/icons/images";
import Share from "lucide-react-native/icons/share";
import { useCallback, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { safeFileName } from "../../../shared/files/fileNames.js";
import MissingActivity from "../../components/activities/MissingActivity.js";
import AppText from "../../components/common/AppText.js";
import Button from "../../components/common/Button.js";
import IconButton from "../../components/common/IconButton.js";
import Loaded from "../../components/common/Loaded.js";
import Screen from "../../components/common/Screen.js";
import SegmentedControl from "../../components/common/SegmentedControl.js";
import Spinner from "../../components/common/Spinner.js";
import { STILL_UPLOADING } from "../../components/media/FullMedia.js";
import StoryPreview from "../../components/media/story/StoryPreview.js";
import { STORY_PIXELS } from "../../components/media/story/storyScale.js";
import TrackNotice from "../../components/privacy/TrackNotice.js";
import useActivity from "../../hooks/activities/useActivity.js";
import useStory from "../../hooks/media/useStory.js";
import useAthlete from "../../hooks/session/useAthlete.js";
import useAction from "../../hooks/useAction.js";
import shareBytes from "../../logic/files/shareBytes.js";
import { getServices } from "../../state/services.js";
import { space } from "../../theme/index.js";
import { notifyDone, notifyError } from "../../utils/notify.js";

const TITLE = "Share to story";
const TRACK_NOTES = {
    ready: "Any route is drawn as others see it.",
    hidden: "The map is hidden, so there is no route.",
};
const FAILURE = { onError: () => notifyError("The image could not be made. Try again.") };

async function saveToLibrary(title, bytes) {
    const { library, phoneSettings } = getServices();
    if (await library.save(safeFileName(title, "jpg"), bytes)) return notifyDone("Saved to your library");
    const action = { label: "Settings", onPress: phoneSettings.open };
    return notifyError("Allow Tercet to add to your photo library.", { action });
}

function Composer({ activity }) {
    const { layouts, layout, chooseLayout, cut, photo, nextPhoto } = useStory(activity);
    const image = useRef(null);
    const [shownUri, setShownUri] = useState(null);
    const onPhotoShown = useCallback(() => setShownUri(photo.data), [photo.data]);

    const capture = () => getServices().captureView(image.current, STORY_PIXELS);
    const share = useAction(async () => shareBytes(activity.title, "jpg", await capture()), FAILURE);
    const save = useAction(async () => saveToLibrary(activity.title, await capture()), FAILURE);

    const notice = {
        route: cut.status !== "ready" && <TrackNotice status={cut.status} />,
        photo: !photo.data && <Loaded compact result={photo} empty={STILL_UPLOADING} skeleton={<Spinner />} />,
    }[layout];
    const button = {
        disabled: Boolean(notice) || (layout === "photo" && shownUri !== photo.data),
        style: styles.button,
    };

    return (
        <Screen
            title={TITLE}
            back="close"
            scroll={false}
            actions={nextPhoto && <IconButton icon={Images} label="Next photo" onPress={nextPhoto} />}
            contentStyle={styles.body}
            footer={
                <View style={styles.buttons}>
                    <Button
                        label="Save"
                        variant="secondary"
                        icon={Download}
                        busy={save.busy}
                        onPress={save.run}
                        {...button}
                    />
                    <Button label="Share" icon={Share} busy={share.busy} onPress={share.run} {...button} />
                </View>
            }
        >
            <StoryPreview
                story={{ activity, layout, cut, photoUri: photo.data }}
                notice={notice}
                captureRef={image}
                onPhotoShown={onPhotoShown}
            />
            {layouts.length > 1 && (
                <SegmentedControl label="Layout" options={layouts} value={layout} onChange={chooseLayout} />
            )}
            {cut.status in TRACK_NOTES && (
                <AppText variant="caption" color="muted" align="center">
                    {TRACK_NOTES[cut.status]}
                </AppText>
            )}
        </Screen>
    );
}

export default function ShareStory({ route }) {
    const athlete = useAthlete();
    const result = useActivity(route.params?.activityId);
    if (result.data?.ownerId !== athlete.id) return <MissingActivity title={TITLE} back="close" result={result} />;
    return <Composer key={result.data.id} activity={result.data} />;
}

const styles = StyleSheet.create({
    body: { paddingHorizontal: space.gutter, paddingTop: space.xs, paddingBottom: space.md, gap: space.md },
    buttons: { flexDirection: "row", gap: space.md },
    button: { flex: 1 },
});
