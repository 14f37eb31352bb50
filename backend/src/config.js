import { cleanEnv, EnvError, host, makeValidator, num, str, url } from 'envalid';

const MIN_SECRET_LENGTH = 32;

const secret = makeValidator(value => {
    if (value.length < MIN_SECRET_LENGTH) {
        throw new EnvError(`must have at least ${MIN_SECRET_LENGTH} characters, has ${value.length}`);
    }
    return value;
});

export const loadDatabaseUrl = env =>
    cleanEnv(env, { DATABASE_URL: str({ desc: 'PostgreSQL connection string' }) }).DATABASE_URL;

/** Ends the process with a list of the variables in `env` that are missing or invalid. */
export const loadConfig = env => {
    const variables = cleanEnv(env, {
        DATABASE_URL: str({ desc: 'PostgreSQL connection string' }),
        HOST: host({ default: '127.0.0.1' }),
        PORT: num({ default: 3000, desc: 'TCP port; 0 picks a free one' }),
        MEDIA_DIRECTORY: str({ desc: 'Directory that stores uploaded files' }),
        MEDIA_SIGNING_SECRET: secret({ desc: 'Key that signs media URLs' }),
        SMTP_URL: url({ desc: 'Mail server, such as smtps://user:password@mail.example.com' }),
        MAIL_FROM: str({ default: 'Matside <no-reply@localhost>' }),
        TRUST_PROXY: num({ default: 0, desc: 'Number of reverse proxies in front of the server' }),
        LOG_LEVEL: str({ default: 'info', choices: ['debug', 'info', 'warn', 'error', 'silent'] }),
    });
    return {
        databaseUrl: variables.DATABASE_URL,
        host: variables.HOST,
        port: variables.PORT,
        mediaDirectory: variables.MEDIA_DIRECTORY,
        mediaSigningSecret: variables.MEDIA_SIGNING_SECRET,
        smtpUrl: variables.SMTP_URL,
        mailFrom: variables.MAIL_FROM,
        trustedProxyCount: variables.TRUST_PROXY,
        logLevel: variables.LOG_LEVEL,
    };
};
