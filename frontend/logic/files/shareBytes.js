import { MIME_TYPES, safeFileName } from "../../../shared/files/fileNames.js";
import { getServices } from "../../state/services.js";

/** Opens the share sheet with the bytes as a file named after the title. */
export default async function shareBytes(title, extension, bytes) {
    const file = await getServices().sharing.createFile(safeFileName(title, extension), MIME_TYPES[extension]);
    await file.append(bytes);
    await file.share();
}
