// A download stands for the share sheet.
const downloads = [];

export default {
    async createFile(name, mimeType) {
        let pieces = [];
        return {
            append: async (bytes) => pieces.push(new Blob([bytes])),
            async share() {
                const href = URL.createObjectURL(new Blob(pieces, { type: mimeType }));
                downloads.push(href);
                Object.assign(document.createElement("a"), { href, download: name }).click();
            },
            discard: async () => (pieces = []),
        };
    },

    clear: async () => downloads.splice(0).forEach((href) => URL.revokeObjectURL(href)),
};
