import { readFile } from "node:fs/promises";

const TYPES = { jpg: "image/jpeg", mp4: "video/mp4", webm: "video/webm" };

const asUpload = ([name, content]) => ({
    name,
    buffer: Buffer.from(content),
    mimeType: TYPES[name.split(".")[1]] ?? "application/octet-stream",
});

async function pressFor(page, event, name) {
    const [result] = await Promise.all([page.waitForEvent(event), page.getByRole("button", { name }).click()]);
    return result;
}

/** Presses a button that opens the files or the photo library, and chooses `{ name: content }`. */
export async function chooseFiles(page, button, files) {
    const chooser = await pressFor(page, "filechooser", button);
    await chooser.setFiles(Object.entries(files).map(asUpload));
}

/** Presses a button that saves or shares a file, and returns its bytes. */
export async function download(page, button) {
    const file = await pressFor(page, "download", button);
    return readFile(await file.path());
}
