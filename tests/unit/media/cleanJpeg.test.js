import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import jpeg from "jpeg-js";
import { asJpeg, drawLandscape } from "../../../dev/seed/pictures/landscape.js";
import { MediaRefusal } from "../../../shared/media/attachments.js";
import cleanJpeg from "../../../shared/media/cleanJpeg.js";
import { jpegSegment, locationsIn, taggedPhoto } from "../../support/taggedMedia.js";

const plain = asJpeg(drawLandscape({ width: 96, height: 64 }));
const withSegment = (...segment) => Buffer.concat([plain.subarray(0, 2), jpegSegment(...segment), plain.subarray(2)]);
const exifOf = (bytes) => Buffer.from(jpeg.decode(bytes).exifBuffer ?? []).toString("hex");
const onlyOrientation = (value) => `004d4d002a0000000800010112000300000001000${value}000000000000`;

test("Exif, its thumbnail, XMP, IPTC, comments and trailing images go, and the pixels stay", () => {
    const cleaned = cleanJpeg(taggedPhoto());
    assert.deepEqual([locationsIn(taggedPhoto()), locationsIn(cleaned), exifOf(cleaned)], [8, 0, ""]);
    assert.deepEqual(jpeg.decode(cleaned).data, jpeg.decode(plain).data);
});

test("the orientation is kept, in either byte order, and so is the colour profile", () => {
    assert.equal(exifOf(cleanJpeg(taggedPhoto({ orientation: 6 }))), onlyOrientation(6));
    const littleEndian = Buffer.from("49492a0008000000010012010300010000000800000000000000", "hex");
    assert.equal(exifOf(cleanJpeg(withSegment(0xe1, "Exif\0\0", littleEndian))), onlyOrientation(8));
    assert.ok(Buffer.from(cleanJpeg(withSegment(0xe2, "ICC_PROFILE\0\x01\x01wide"))).includes("wide"));
});

test("what is not a whole JPEG is refused", () => {
    const png = Buffer.from("\x89PNG\r\n\x1a\n\0\0\0\0eXIf", "latin1");
    for (const bytes of [png, Buffer.of(), plain.subarray(0, -2), Buffer.of(0xff, 0xd8, 0xff, 0xd9)])
        assert.throws(() => cleanJpeg(bytes), MediaRefusal);
});

test("a damaged photo is cleaned or refused, and never fails otherwise", () => {
    const photo = taggedPhoto();
    const check = (at, value) => {
        try {
            assert.ok(cleanJpeg(Buffer.from(photo).fill(value, at, at + 1)).length < photo.length);
        } catch (error) {
            assert.ok(error instanceof MediaRefusal, error);
        }
    };
    fc.assert(fc.property(fc.nat(photo.length - 1), fc.nat(255), check), { numRuns: 2000, seed: 1 });
});
