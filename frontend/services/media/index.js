import captureView from "./captureView.js";
import compressor from "./compressor.js";
import library from "./library.js";
import mediaFiles from "./mediaFiles.js";

export default { captureView, compressor, library, mediaFiles };
