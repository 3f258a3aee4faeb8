import FileError from "./FileError.js";

const MEGABYTE = 1024 * 1024;

export const MAX_ACTIVITY_HOURS = 100;
export const MAX_FIT_BYTES = 16 * MEGABYTE;
export const MAX_XML_BYTES = 64 * MEGABYTE;
export const MAX_ARCHIVE_FILES = 50_000;
export const MAX_ARCHIVE_LEVELS = 3;

export function checkSize(bytes, limit) {
    if (bytes <= limit) return;
    const [fit, xml] = [MAX_FIT_BYTES / MEGABYTE, MAX_XML_BYTES / MEGABYTE];
    throw new FileError(`This file is too large. The limit is ${fit} MB for FIT and ${xml} MB for GPX and TCX.`);
}
