import { ALL_FORMATS, BlobSource, BufferTarget, Conversion, Input, Mp4OutputFormat, Output } from "mediabunny";

const LONGER_SIDE = 1280;
const BITS_PER_SECOND = 1_669_000;

/** Any video that the browser can decode, as an H.264 MP4 of the size and rate that a phone would make. */
export default async function convertVideo(blob, { signal, onProgress }) {
    const input = new Input({ source: new BlobSource(blob), formats: ALL_FORMATS });
    const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() });
    const { displayWidth, displayHeight } = await input.getPrimaryVideoTrack();
    const scale = Math.min(1, LONGER_SIDE / Math.max(displayWidth, displayHeight));
    const [width, height] = [displayWidth, displayHeight].map((side) => 2 * Math.round((side * scale) / 2));
    const conversion = await Conversion.init({
        input,
        output,
        video: { codec: "avc", width, height, fit: "fill", bitrate: BITS_PER_SECOND },
        audio: ({ codec }) => ({ codec: codec === "aac" ? "aac" : "opus" }),
    });
    conversion.onProgress = onProgress;
    signal.addEventListener("abort", () => conversion.cancel());
    await conversion.execute();
    return new Blob([output.target.buffer]);
}
