import pino from 'pino';

// Allow lists: headers, query strings and PostgreSQL's error details can hold tokens and users' data.
export const logSerializers = {
    req: request => ({ method: request.method, path: request.url.split('?')[0] }),
    res: response => ({ statusCode: response.statusCode }),
    err: error => ({ code: error.code, message: error.message, stack: error.stack }),
};

export const createLogger = (level, destination) => pino({ level, serializers: logSerializers }, destination);
