import { fromBase64 } from "@exodus/bytes/base64.js";
import { PixelRatio, Platform } from "react-native";
import { captureRef } from "react-native-view-shot";

/** Resolves to the bytes of a JPEG of the view, `width` by `height` pixels. */
export default async function captureView(view, { width, height }) {
    // The library takes points on iOS, and pixels elsewhere.
    const unit = Platform.OS === "ios" ? PixelRatio.get() : 1;
    const size = { width: width / unit, height: height / unit };
    const text = await captureRef(view, { ...size, format: "jpg", quality: 0.95, result: "base64" });
    return fromBase64(text.replace(/\s/g, ""));
}
