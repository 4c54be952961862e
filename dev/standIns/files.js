export function createFiles() {
    const shared = [];
    let nextPick = null;

    return {
        async share({ name, mimeType, chunks }) {
            let text = '';
            for await (const chunk of chunks) text += chunk;
            shared.push({ name, mimeType, text });
        },
        pick: async () => nextPick,

        // What the share sheet has been offered.
        shared,
        // Sets the file that the user will pick. `contents` is text or bytes.
        offer(contents, name = 'devices.csv') {
            const bytes = Uint8Array.from(Buffer.from(contents));
            nextPick = { name, size: bytes.length, readBytes: async () => bytes };
        },
    };
}
