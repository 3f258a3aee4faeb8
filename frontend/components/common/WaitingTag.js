import CloudUpload from "lucide-react-native/icons/cloud-upload";

import Tag from "./Tag.js";

/** Marks a row that is still in the outbox: `{row.pending && <WaitingTag />}`. */
export default function WaitingTag() {
    return <Tag label="Waiting to sync" color="warning" icon={CloudUpload} />;
}
