// A photo and a video with a location in every place where a camera or an editor is known to put one.
import { EncodedAudioPacketSource, EncodedPacket, Mp4OutputFormat, TextSubtitleSource } from "mediabunny";
import { asJpeg, drawLandscape } from "../../dev/seed/pictures/landscape.js";
import panningVideo from "../../dev/seed/pictures/panningVideo.js";
import { box, boxesIn } from "../../shared/media/mp4/boxes.js";

const PLACE = "+47.3712+008.5423/";
const XMP = `<x:xmpmeta><exif:GPSLatitude>${PLACE}</exif:GPSLatitude></x:xmpmeta>`;
// 47° 22′ 16″ as Exif's three fractions.
const EXIF_LATITUDE = "0000002f 00000001 00000016 00000001 00000010 00000001";

const hex = (text) => Buffer.from(text.replaceAll(" ", ""), "hex");
const joined = (...parts) => Buffer.concat(parts.map((part) => Buffer.from(part, "latin1")));

/** How many times the location stands in a file. */
export const locationsIn = (bytes) =>
    [PLACE, hex(EXIF_LATITUDE).toString("latin1")]
        .map((needle) => Buffer.from(bytes).toString("latin1").split(needle).length - 1)
        .reduce((sum, count) => sum + count);

export function jpegSegment(marker, ...parts) {
    const body = joined(...parts);
    return joined([0xff, marker, (body.length + 2) >> 8, body.length + 2], body);
}

const withSegments = (jpeg, ...segments) => joined(jpeg.subarray(0, 2), ...segments, jpeg.subarray(2));

export function taggedPhoto({ orientation = 1, width = 96, height = 64, ...scene } = {}) {
    const tiff = hex(
        `4d4d002a 00000008 0002 0112 0003 00000001 000${orientation}0000 8825 0004 00000001 00000026 00000000` +
            `0001 0002 0005 00000003 00000038 00000000 ${EXIF_LATITUDE}`,
    );
    const thumbnail = withSegments(
        asJpeg(drawLandscape({ width: 16, height: 16 })),
        jpegSegment(0xe1, "Exif\0\0", tiff),
    );
    const picture = withSegments(
        asJpeg(drawLandscape({ width, height, ...scene })),
        jpegSegment(0xe1, "Exif\0\0", tiff, thumbnail),
        jpegSegment(0xe1, "http://ns.adobe.com/xap/1.0/\0", XMP),
        jpegSegment(0xe2, "MPF\0", PLACE),
        jpegSegment(0xed, "Photoshop 3.0\x008BIM\x04\x04", PLACE),
    );
    return joined(picture.subarray(0, -2), jpegSegment(0xfe, PLACE), picture.subarray(-2), thumbnail, PLACE);
}

function addSound(output, durationSec) {
    const source = new EncodedAudioPacketSource("aac");
    const decoderConfig = { codec: "mp4a.40.2", numberOfChannels: 1, sampleRate: 48_000, description: hex("1188") };
    const [silence, stepSec] = [hex("00c8 0080 2380"), 1024 / 48_000];
    output.addAudioTrack(source);
    return async () => {
        for (let index = 0; index * stepSec < durationSec; index++)
            await source.add(new EncodedPacket(silence, "key", index * stepSec, stepSec), { decoderConfig });
    };
}

function addPositionTrack(output) {
    const source = new TextSubtitleSource("webvtt");
    output.addSubtitleTrack(source);
    return () => source.add(`WEBVTT\n\n00:00.000 --> 00:01.000\n${PLACE}\n`);
}

const TAGS = [
    box(
        "udta",
        box("©xyz", joined([0, PLACE.length, 0x15, 0xc7], PLACE)),
        box("loci", joined(hex("00000000 15c7"), PLACE, hex("00 00 00088ad4 002f5f07 00000000"), "earth\0\0")),
        box("XMP_", joined(XMP)),
    ),
    box(
        "meta",
        box("hdlr", joined(Buffer.alloc(8), "mdta", Buffer.alloc(13))),
        box("keys", hex("00000000 00000001"), box("mdta", joined("com.apple.quicktime.location.ISO6709"))),
        box("ilst", box("\0\0\0\x01", box("data", hex("00000001 00000000"), joined(PLACE)))),
    ),
    box("uuid", hex("be7acfcb97a942e89c71999491e3afac"), joined(XMP)),
    box("free", joined(PLACE)),
];

/** Tags the file, its index and each track. The index is the file's last box, so no sample moves. */
const withTags = (bytes) => [
    ...boxesIn(bytes).map(({ type, body }) =>
        box(type, ...(["moov", "trak"].includes(type) ? withTags(body) : [body])),
    ),
    ...TAGS,
];

/** Each of the `sweeps` lasts `framesPerSweep` thirtieths of a second, and adds 1.5 bytes a pixel. */
export async function taggedVideo({ width = 128, height = 64, Format = Mp4OutputFormat, ...options } = {}) {
    const { sweeps = 1, framesPerSweep = 30 } = options;
    const video = await panningVideo(drawLandscape({ width, height, light: "dusk" }), {
        framesPerSweep,
        format: new Format({ fastStart: false }),
        lead: [joined([0, 0, 0, 1, 6, 5, 16 + PLACE.length], "camera-user-data", PLACE, [0x80])],
        extend(output) {
            const writeSound = addSound(output, (sweeps * framesPerSweep) / 30);
            const writePositions = Format === Mp4OutputFormat ? addPositionTrack(output) : null;
            return () => writeSound().then(writePositions);
        },
        ...options,
    });
    return Buffer.concat(withTags(video));
}
