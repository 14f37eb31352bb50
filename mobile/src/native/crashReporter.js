import * as Sentry from '@sentry/react-native';

const URL_QUERY_PATTERN = /(\b(?:https?|wss?):\/\/[^\s?]*)\?\S*/g;
const BEARER_TOKEN_PATTERN = /\bBearer \S+/gi;

/** Removes the signature of a media URL, and access tokens. */
const redactText = text => text?.replace(URL_QUERY_PATTERN, '$1').replace(BEARER_TOKEN_PATTERN, 'Bearer …');

/** Drops the parts of an event that can hold a request, a record or a user. */
const scrubEvent = ({ breadcrumbs, extra, request, user, ...event }) => ({
    ...event,
    message: redactText(event.message),
    exception: event.exception && {
        values: event.exception.values.map(exception => ({
            ...exception,
            value: redactText(exception.value),
        })),
    },
});

/** Without a `dsn`, Sentry is never initialized and nothing leaves the phone. */
export const createCrashReporter = dsn => {
    if (!dsn) {
        return { reportError: () => {} };
    }
    Sentry.init({
        dsn,
        sendDefaultPii: false,
        attachScreenshot: false,
        attachViewHierarchy: false,
        enableCaptureFailedRequests: false,
        enableAutoPerformanceTracing: false,
        // Native crash reports do not pass through beforeSend, so no layer records breadcrumbs at all.
        maxBreadcrumbs: 0,
        enableNetworkBreadcrumbs: false,
        beforeSend: scrubEvent,
    });
    return { reportError: error => Sentry.captureException(error) };
};
