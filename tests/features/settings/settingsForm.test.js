import { changesIn, settingProblem, toForm } from '../../../features/settings/utils/settingsForm';

const RECORD = {
    intervalSec: 60,
    onlineTimeoutSec: 300,
    rfChannel: 52,
    txPower: 7,
    loggingOn: true,
    logRetentionDays: 7,
};
const FORM = toForm(RECORD);

test.each([
    ['intervalSec', 10, 3600],
    ['onlineTimeoutSec', 61, 86_400],
    ['rfChannel', 0, 67],
    ['txPower', 0, 7],
    ['logRetentionDays', 1, 30],
])('%s runs from %d to %d', (name, min, max) => {
    const accepted = [min - 1, min, max, max + 1].filter(
        (number) => !settingProblem(name, String(number), FORM),
    );

    expect(accepted).toEqual([min, max]);
});

test.each(['', '1.5', '1,5', '0x2', 'five'])('"%s" is not a TX power', (text) => {
    expect(settingProblem('txPower', text, FORM)).toBe('Enter a whole number from 0 to 7');
});

test('the same number typed another way is no change', () => {
    expect(changesIn({ ...FORM, rfChannel: ' 052 ' }, RECORD)).toEqual({});
});

test('a blank online timeout goes back to following the interval', () => {
    expect(changesIn({ ...FORM, onlineTimeoutSec: ' ' }, RECORD)).toEqual({ onlineTimeoutSec: null });
});
