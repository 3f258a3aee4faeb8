import tidyLocalMedia from "../../logic/media/tidyLocalMedia.js";
import MediaViewer from "../../screens/media/MediaViewer.js";
import ShareStory from "../../screens/media/ShareStory.js";

export default {
    routes: [
        { name: "MediaViewer", component: MediaViewer, path: "activities/:activityId/media/:mediaId", composer: true },
        { name: "ShareStory", component: ShareStory, path: "activities/:activityId/story", composer: true },
    ],
    whileSignedIn: [tidyLocalMedia],
};
