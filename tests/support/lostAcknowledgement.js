/** Runs in the page: passes so many of Firestore's write acknowledgements on, and swallows all that follows. */
function tapWriteChannel() {
    const send = globalThis.fetch;
    let passing = Number(sessionStorage.getItem("acknowledgements") ?? Infinity);
    sessionStorage.removeItem("acknowledgements");
    globalThis.fetch = async (resource, options) => {
        const response = await send(resource, options);
        if (!response.url.includes("/Write/channel")) return response;
        const filter = new TransformStream({
            transform(bytes, output) {
                if (new TextDecoder().decode(bytes).includes("writeResults")) passing -= 1;
                if (passing >= 0) output.enqueue(bytes);
            },
        });
        return new Response(response.body.pipeThrough(filter), response);
    };
    globalThis.hasLostAcknowledgement = () => passing < 0;
}

/** `restart(count)` reloads the app, which then hears of only its first `count` writes; `lost()` waits for the next. */
export default async function unreliableAcknowledgements(page) {
    await page.addInitScript(tapWriteChannel);
    return {
        async restart(count) {
            await page.evaluate((value) => sessionStorage.setItem("acknowledgements", value), count);
            await page.reload();
        },
        lost: () => page.waitForFunction(() => globalThis.hasLostAcknowledgement()),
    };
}
