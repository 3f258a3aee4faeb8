// A download stands for the share sheet.
export default {
    async createFile(name, mimeType) {
        let pieces = [];
        return {
            append: async (bytes) => pieces.push(new Blob([bytes])),
            async share() {
                const href = URL.createObjectURL(new Blob(pieces, { type: mimeType }));
                Object.assign(document.createElement("a"), { href, download: name }).click();
            },
            discard: async () => (pieces = []),
        };
    },
};
