// A playable H.264 video without an encoder. The first frame holds a wide picture's pixels as they are, each later one
// says "the same, two pixels to the left", and the stream's cropping shows only the left part.
import { BufferTarget, EncodedPacket, EncodedVideoPacketSource, Mp4OutputFormat, Output } from "mediabunny";

const FRAMES_PER_SECOND = 30;
const STEP_QUARTER_PIXELS = 8;
const RAW_BLOCK = 25;
const START_CODE = Buffer.of(0, 0, 0, 1);
// Weights of red, green and blue, the offset, and the side of a sample in pixels.
const PLANES = [
    [0.257, 0.504, 0.098, 16, 1],
    [-0.148, -0.291, 0.439, 128, 2],
    [0.439, -0.368, -0.071, 128, 2],
];

const fixed = (value, length) => value.toString(2).padStart(length, "0");
const golomb = (...values) =>
    values.map((value) => fixed(value + 1, 2 * Math.floor(Math.log2(value + 1)) + 1)).join("");
const packed = (bits) => Buffer.from(bits.match(/.{1,8}/g).map((byte) => parseInt(byte.padEnd(8, "0"), 2)));

function unit(header, ...parts) {
    const body = Buffer.concat(parts).toString("latin1");
    return Buffer.concat([
        START_CODE,
        Buffer.of(header),
        Buffer.from(body.replace(/\0\0(?=[\0-\x03])/g, "\0\0\x03"), "latin1"),
    ]);
}

function parameterSets({ width, height }, shownWidth) {
    const size = golomb(width / 16 - 1, height / 16 - 1);
    const cropping = golomb(0, (width - shownWidth) / 2, 0, 0);
    return [
        unit(0x67, Buffer.of(66, 0xc0, 31), packed(`${golomb(0, 0, 2, 1)}0${size}111${cropping}01`)),
        unit(0x68, packed(`${golomb(0, 0)}00${golomb(0, 0, 0)}000${golomb(0, 0, 0)}1001`)),
    ];
}

function blockSamples({ width, data }, block) {
    const [left, top] = [(block * 16) % width, Math.floor((block * 16) / width) * 16];
    const samples = PLANES.flatMap(([red, green, blue, offset, side]) =>
        Array.from({ length: (16 / side) ** 2 }, (_, index) => {
            const at = 4 * ((top + Math.floor((index * side) / 16) * side) * width + left + ((index * side) % 16));
            return Math.round(offset + red * data[at] + green * data[at + 1] + blue * data[at + 2]);
        }),
    );
    return Buffer.from(samples);
}

const blockCount = ({ width, height }) => (width * height) / 256;

function keyFrame(picture) {
    const header = `${golomb(0, 7, 0)}0000${golomb(0)}00${golomb(0, 1)}`;
    const blocks = Array.from({ length: blockCount(picture) }, (_, block) => [
        packed((block === 0 ? header : "") + golomb(RAW_BLOCK)),
        blockSamples(picture, block),
    ]);
    return unit(0x65, ...blocks.flat(), packed("1"));
}

/** Only the first block names the motion, which the others inherit. */
function movedFrame(picture, number) {
    const header = `${golomb(0, 5, 0)}${fixed(number % 16, 4)}000${golomb(0, 1)}`;
    const blocks =
        golomb(0, 0, 2 * STEP_QUARTER_PIXELS - 1, 0, 0) + golomb(0, 0, 0, 0, 0).repeat(blockCount(picture) - 1);
    return unit(0x41, packed(`${header}${blocks}1`));
}

/**
 * An MP4 that shows half the width of `picture`, whose sides are multiples of 32, and pans across it `sweeps` times.
 * `lead` are units to put before each key frame. `extend(output)` may add to the file, and returns a function that
 * writes what it added.
 */
export default async function panningVideo(picture, options = {}) {
    const {
        sweeps = 1,
        framesPerSweep = picture.width / 4,
        format = new Mp4OutputFormat(),
        rotation,
        extend,
        lead = [],
    } = options;
    const shownWidth = picture.width / 2;
    const output = new Output({ format, target: new BufferTarget() });
    const source = new EncodedVideoPacketSource("avc");
    output.addVideoTrack(source, { frameRate: FRAMES_PER_SECOND, rotation });
    const writeExtras = extend?.(output);
    await output.start();

    const decoderConfig = { codec: "avc1.42c01f", codedWidth: shownWidth, codedHeight: picture.height };
    const first = Buffer.concat([...parameterSets(picture, shownWidth), ...lead, keyFrame(picture)]);
    for (let index = 0; index < sweeps * framesPerSweep; index++) {
        const number = index % framesPerSweep;
        const [frame, type] = number === 0 ? [first, "key"] : [movedFrame(picture, number), "delta"];
        await source.add(new EncodedPacket(frame, type, index / FRAMES_PER_SECOND, 1 / FRAMES_PER_SECOND), {
            decoderConfig,
        });
    }
    source.close();
    await writeExtras?.();
    await output.finalize();
    return Buffer.from(output.target.buffer);
}
