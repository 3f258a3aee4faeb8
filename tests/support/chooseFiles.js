const TYPES = { jpg: "image/jpeg", mp4: "video/mp4", webm: "video/webm" };

/** Presses a button that opens the photo library, and chooses `{ name: content }`. */
export default async function chooseFiles(page, button, files) {
    const [chooser] = await Promise.all([
        page.waitForEvent("filechooser"),
        page.getByRole("button", { name: button }).click(),
    ]);
    await chooser.setFiles(
        Object.entries(files).map(([name, buffer]) => ({ name, buffer, mimeType: TYPES[name.split(".")[1]] })),
    );
}
