import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const UNIFORM_TYPES = { 'text/plain': 'public.plain-text', 'text/csv': 'public.comma-separated-values-text' };

export const files = {
    // Writes `chunks` of text, which may be an async iterable, to a file and opens the share sheet.
    // It resolves alike whether the user shared or cancelled.
    async share({ name, mimeType, chunks }) {
        // The last export goes only now, because its receiver may have been reading it until now.
        const folder = new Directory(Paths.cache, 'exports');
        if (folder.exists) folder.delete();
        folder.create();

        const file = new File(folder, name);
        file.create();
        for await (const chunk of chunks) await file.write(chunk, { append: true });
        await shareAsync(file.uri, { mimeType, UTI: UNIFORM_TYPES[mimeType], dialogTitle: name });
    },

    // Resolves with { size, readBytes }, or with null if the user cancels. `size` is 0 if it is unknown.
    // There is no name, as Android's is only the last part of a content URI.
    async pick() {
        // Any file can be picked, because mail and drive apps label CSV files with all sorts of types.
        const { canceled, result: file } = await File.pickFileAsync();
        return canceled ? null : { size: file.size, readBytes: () => file.bytes() };
    },
};
