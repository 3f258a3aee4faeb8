import Eye from "lucide-react-native/icons/eye";

import Banner from "../../common/Banner.js";

export default function PreviewBanner({ onEnd }) {
    return (
        <Banner inset icon={Eye} message="This is what others see." action={{ label: "End preview", onPress: onEnd }} />
    );
}
