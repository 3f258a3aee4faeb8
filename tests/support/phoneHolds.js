async function searchFiles(text) {
    const answerTo = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const disk = await answerTo(globalThis.indexedDB.open("keyval-store"));
    return (await answerTo(disk.transaction("keyval").objectStore("keyval").getAll())).join().includes(text);
}

/** Whether any of the phone's files holds the text. */
export default function phoneHolds(page, text) {
    return page.evaluate(searchFiles, text);
}
