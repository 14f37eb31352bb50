import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const START_COMMAND = fileURLToPath(new URL('../../src/commands/start.js', import.meta.url));

// As in `npm start`.
const HEAP_CAP_ARGUMENT = '--max-old-space-size=512';

const printFatalLines = chunk => {
    const text = chunk.toString();
    if (text.includes('Server is shutting down') && text.includes('"err"')) {
        console.error(text);
    }
};

/** Resolves to the port that the server logs, and rejects if its output ends first. */
const readListeningPort = async output => {
    const lines = createInterface(output);
    for await (const line of lines) {
        const { msg, port } = JSON.parse(line);
        if (msg === 'Server is listening') {
            lines.close();
            return port;
        }
    }
    throw new Error('The server process ended before it was listening');
};

/** Starts the production entry point in its own process, on the database of a test server. */
export const startProductionServer = async (
    { context: { config } },
    { port = 0, smtpUrl = 'smtp://127.0.0.1:2525' } = {},
) => {
    const child = spawn(process.execPath, [HEAP_CAP_ARGUMENT, START_COMMAND], {
        stdio: ['ignore', 'pipe', 'inherit'],
        env: {
            NODE_ENV: 'production',
            DATABASE_URL: config.databaseUrl,
            PORT: String(port),
            MEDIA_DIRECTORY: config.mediaDirectory,
            MEDIA_SIGNING_SECRET: config.mediaSigningSecret,
            SMTP_URL: smtpUrl,
        },
    });
    const exit = once(child, 'exit');
    const listeningPort = await readListeningPort(child.stdout);
    child.stdout.on('data', printFatalLines).resume();

    return {
        port: listeningPort,
        url: `http://127.0.0.1:${listeningPort}`,
        isRunning: () => child.exitCode === null && child.signalCode === null,
        getRssMegabytes: () => Math.round(execFileSync('ps', ['-o', 'rss=', '-p', String(child.pid)]) / 1024),
        stop: async (signal = 'SIGTERM') => {
            child.kill(signal);
            await exit;
        },
    };
};
