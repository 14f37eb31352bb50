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

/** Starts the production entry point in its own process, on the database of a test server. */
export const startProductionServer = async (
    { context: { config } },
    { port = 0, nodeArguments = [] } = {},
) => {
    const child = spawn(process.execPath, [HEAP_CAP_ARGUMENT, ...nodeArguments, START_COMMAND], {
        stdio: ['ignore', 'pipe', 'inherit'],
        env: {
            NODE_ENV: 'production',
            DATABASE_URL: config.databaseUrl,
            PORT: String(port),
            MEDIA_DIRECTORY: config.mediaDirectory,
            MEDIA_SIGNING_SECRET: config.mediaSigningSecret,
            SMTP_URL: 'smtp://127.0.0.1:2525',
        },
    });
    const exit = once(child, 'exit');
    const lines = createInterface(child.stdout);
    const [firstLine] = await once(lines, 'line');
    lines.close();
    child.stdout.on('data', printFatalLines).resume();
    const listeningPort = JSON.parse(firstLine).port;

    return {
        port: listeningPort,
        url: `http://127.0.0.1:${listeningPort}`,
        getRssMegabytes: () => Math.round(execFileSync('ps', ['-o', 'rss=', '-p', String(child.pid)]) / 1024),
        stop: async (signal = 'SIGTERM') => {
            child.kill(signal);
            await exit;
        },
    };
};
