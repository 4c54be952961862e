import { startDeadline } from '../../../services/gateway/deadline';

test('a deadline expires on time', () => {
    const onExpired = jest.fn();
    startDeadline(5000, onExpired);

    jest.advanceTimersByTime(5000);

    expect(onExpired).toHaveBeenCalledTimes(1);
});

test('a deadline that passed while the app was asleep leaves a moment for the reply', () => {
    const onExpired = jest.fn();
    startDeadline(5000, onExpired);
    jest.setSystemTime(Date.now() + 60_000);

    jest.advanceTimersByTime(5000);
    expect(onExpired).not.toHaveBeenCalled();

    jest.advanceTimersByTime(1000);
    expect(onExpired).toHaveBeenCalledTimes(1);
});
