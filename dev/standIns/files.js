// What the picker hands back for a file with `contents`, which is text or bytes.
export function pickedFile(contents) {
    const bytes = Uint8Array.from(Buffer.from(contents));
    return { size: bytes.length, readBytes: async () => bytes };
}

export function createFiles() {
    const shared = [];
    let nextPick = null;

    return {
        async share({ name, mimeType, chunks }) {
            let text = '';
            for await (const chunk of chunks) text += chunk;
            shared.push({ name, mimeType, text });
        },
        async pick() {
            const file = nextPick;
            nextPick = null;
            return file;
        },

        // What the share sheet has been offered.
        shared,
        // Sets the file that the user will pick next. Without one, the user cancels.
        offer(contents) {
            nextPick = pickedFile(contents);
        },
    };
}
