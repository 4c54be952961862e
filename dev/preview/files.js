// A download stands in for the share sheet, and a file input for the picker.
export const previewFiles = {
    async share({ name, mimeType, chunks }) {
        const parts = [];
        for await (const chunk of chunks) parts.push(chunk);
        const href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
        Object.assign(document.createElement('a'), { href, download: name }).click();
    },

    pick() {
        return new Promise((resolve) => {
            const input = Object.assign(document.createElement('input'), { type: 'file' });
            input.oncancel = () => resolve(null);
            input.onchange = () => {
                const [file] = input.files;
                resolve({
                    size: file.size,
                    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
                });
            };
            input.click();
        });
    },
};
