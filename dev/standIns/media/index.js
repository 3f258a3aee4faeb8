import captureView from "../../../frontend/services/media/captureView.js";
import compressor from "./compressor.js";
import library from "./library.js";
import mediaFiles from "./mediaFiles.js";

export default { services: { captureView, compressor, library, mediaFiles } };
