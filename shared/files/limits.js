import { formatNumber } from "../units/format.js";
import FileError from "./FileError.js";

const MEGABYTE = 1024 * 1024;

export const MAX_FIT_BYTES = 16 * MEGABYTE;
export const MAX_XML_BYTES = 64 * MEGABYTE;
const MAX_MEDIA_BYTES = 250 * MEGABYTE;
const MAX_ARCHIVE_FILES = 50_000;
const MAX_ARCHIVE_LEVELS = 3;
const MAX_INNER_ARCHIVE_BYTES = 4096 * MEGABYTE;

export function checkSize(bytes, limit) {
    if (bytes <= limit) return;
    const [fit, xml] = [MAX_FIT_BYTES / MEGABYTE, MAX_XML_BYTES / MEGABYTE];
    throw new FileError(`This file is too large. The limit is ${fit} MB for FIT and ${xml} MB for GPX and TCX.`);
}

export function checkMediaSize(bytes) {
    if (bytes > MAX_MEDIA_BYTES) throw new FileError(`It is larger than ${MAX_MEDIA_BYTES / MEGABYTE} MB.`);
}

export function checkFileCount(count) {
    if (count <= MAX_ARCHIVE_FILES) return;
    throw new FileError(`An archive can hold ${formatNumber(MAX_ARCHIVE_FILES)} files at most. Import it in parts.`);
}

export function checkInnerArchive(level, bytes) {
    if (level > MAX_ARCHIVE_LEVELS) {
        throw new FileError(`Archives can be nested ${MAX_ARCHIVE_LEVELS} deep at most. Unzip the outer one first.`);
    }
    if (bytes > MAX_INNER_ARCHIVE_BYTES) throw new FileError("This inner archive is over 4 GB. Import it by itself.");
}
