const RETRYABLE_CLIENT_STATUSES = [408, 429];

const describeMissingResponse = error =>
    error.code === 'ETIMEDOUT'
        ? { code: 'timeout', message: 'That took too long. Check your connection and try again.' }
        : { code: 'unreachable', message: 'We couldn’t reach Matside. Check your connection and try again.' };

/** A failed request. `status` is 0 when no response arrived; `message` and `errors` are for the user. */
export class RequestError extends Error {
    constructor({ status = 0, code, message, errors = {} }) {
        super(message);
        this.status = status;
        this.code = code;
        this.errors = errors;
        this.isRetryable = status === 0 || status >= 500 || RETRYABLE_CLIENT_STATUSES.includes(status);
    }
}

export const toRequestError = axiosError => {
    const { response } = axiosError;
    if (!response) {
        return new RequestError(describeMissingResponse(axiosError));
    }
    // A proxy's error page is not a problem document.
    const {
        code = 'unknown',
        message = 'Something went wrong. Try again in a moment.',
        errors,
    } = response.data ?? {};
    return new RequestError({ status: response.status, code, message, errors });
};
