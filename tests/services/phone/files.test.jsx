// Runs against expo-file-system's own JavaScript and the in-memory disk that it ships for tests.
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { files } from '../../../services/phone/files';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const LIST = { name: 'devices.csv', mimeType: 'text/csv', chunks: ['ID,Name'] };
const lastShared = () => new File(shareAsync.mock.lastCall[0]);

beforeEach(() => shareAsync.mockClear());

test('the shared file holds every chunk, in order', async () => {
    async function* chunks() {
        yield 'Küche\n';
        yield 'Hall\n';
    }

    await files.share({ name: 'log.txt', mimeType: 'text/plain', chunks: chunks() });

    expect(await lastShared().text()).toBe('Küche\nHall\n');
});

test('the share sheet gets a file URI, with the type in the form of each platform', async () => {
    await files.share(LIST);

    expect(shareAsync).toHaveBeenCalledWith(
        expect.stringMatching(/^file:\/\/.*\/devices\.csv$/),
        expect.objectContaining({ mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' }),
    );
});

test('a second export under the same name holds nothing of the first', async () => {
    await files.share(LIST);

    await files.share({ ...LIST, chunks: ['ID,Address'] });

    expect(await lastShared().text()).toBe('ID,Address');
});

test('an export is deleted by the next one', async () => {
    await files.share(LIST);
    const first = lastShared();

    await files.share({ ...LIST, name: 'other.csv' });

    expect(first.exists).toBe(false);
});

test('a half-written file is not shared', async () => {
    async function* chunks() {
        yield 'ID,Name';
        throw new Error('disk full');
    }

    await expect(files.share({ ...LIST, chunks: chunks() })).rejects.toThrow('disk full');

    expect(shareAsync).not.toHaveBeenCalled();
});

test('a picked file gives its size and its bytes', async () => {
    const file = new File(Paths.cache, 'picked.csv');
    await file.write('ID');
    jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ canceled: false, result: file });

    const picked = await files.pick();

    expect([picked.size, [...(await picked.readBytes())]]).toEqual([2, [0x49, 0x44]]);
});

test('cancelling the picker gives no file', async () => {
    jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ canceled: true, result: null });

    expect(await files.pick()).toBeNull();
});
