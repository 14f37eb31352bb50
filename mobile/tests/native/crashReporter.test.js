import * as Sentry from '@sentry/react-native';
import { createCrashReporter } from '../../src/native/crashReporter';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

const DSN = 'https://key@sentry.example.com/1';

const getOptions = () => {
    createCrashReporter(DSN);
    return Sentry.init.mock.lastCall[0];
};

beforeEach(() => jest.clearAllMocks());

test('without a DSN, Sentry is never called', () => {
    createCrashReporter(null).reportError(new Error('Failed'));

    expect([...Sentry.init.mock.calls, ...Sentry.captureException.mock.calls]).toEqual([]);
});

test('with a DSN, an error is captured', () => {
    const error = new Error('Failed');

    createCrashReporter(DSN).reportError(error);

    expect(Sentry.captureException).toHaveBeenCalledWith(error);
});

test('no layer records screens, requests or breadcrumbs', () => {
    expect(getOptions()).toMatchObject({
        sendDefaultPii: false,
        attachScreenshot: false,
        attachViewHierarchy: false,
        enableCaptureFailedRequests: false,
        maxBreadcrumbs: 0,
    });
});

test('an event loses its request, user, breadcrumbs and extra data', () => {
    const event = { level: 'error', request: {}, user: {}, breadcrumbs: [{}], extra: { weightKg: 71 } };

    expect(getOptions().beforeSend(event)).toEqual({ level: 'error' });
});

test('a message loses URL signatures and tokens', () => {
    const value = 'GET https://api.example.com/media/1?expires=1&signature=abc with Bearer secret failed';

    const { exception } = getOptions().beforeSend({ exception: { values: [{ value }] } });

    expect(exception.values[0].value).toBe('GET https://api.example.com/media/1 with Bearer … failed');
});
