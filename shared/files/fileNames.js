export const MIME_TYPES = {
    fit: "application/vnd.ant.fit",
    gpx: "application/gpx+xml",
    jpg: "image/jpeg",
    png: "image/png",
    zip: "application/zip",
};

/** A name that every file system takes, made from a user's title. */
export function safeFileName(title, extension) {
    const words = title.match(/[\p{L}\p{N}]+/gu) ?? ["tercet"];
    return `${Array.from(words.join("-")).slice(0, 60).join("")}.${extension}`;
}

export const baseName = (path) => path.slice(path.lastIndexOf("/") + 1);
