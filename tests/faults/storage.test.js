import { millisecondsInHour } from 'date-fns/constants';
import { passTime } from '../support/time';
import { autoReadingEvery10s, fillDisk, openNetworkWith, restart } from '../support/world';

async function readingOntoFullDisk() {
    const { app } = await autoReadingEvery10s([{ address: 1 }]);
    const toastTitles = [];
    app.toasts.store.subscribe(({ toast }) => toastTitles.push(toast.title));
    await fillDisk(app);
    await passTime(60_000);
    return toastTitles;
}

test('a full disk is reported once, however many writes fail', async () => {
    expect(await readingOntoFullDisk()).toEqual(['Could not save']);
});

test('a disk that is still full much later is reported again', async () => {
    const toastTitles = await readingOntoFullDisk();

    jest.setSystemTime(Date.now() + millisecondsInHour);
    await passTime(1000);

    expect(toastTitles).toHaveLength(2);
});

test('the app starts even if the phone cannot say which network was open', async () => {
    const world = await openNetworkWith([]);
    jest.spyOn(world.phone.settings, 'getItem').mockRejectedValue(new Error('Failed to read storage file'));

    const { network } = await restart(world);

    expect(network).toBeNull();
});
