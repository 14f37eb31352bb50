import { once } from 'node:events';
import { createServer } from 'node:net';
import { createInterface } from 'node:readline';
import { onTestFinished } from 'vitest';

/** Accepts every message, and collects the lines that it receives. */
export const startSmtpServer = async () => {
    const lines = [];
    const server = createServer(socket => {
        let isReadingData = false;
        socket.write('220 ready\r\n');
        createInterface(socket).on('line', line => {
            lines.push(line);
            if (!isReadingData || line === '.') {
                isReadingData = line === 'DATA';
                socket.write(isReadingData ? '354 continue\r\n' : '250 ok\r\n');
            }
        });
    }).listen(0, '127.0.0.1');
    await once(server, 'listening');
    onTestFinished(() => server.close());
    return { lines, smtpUrl: `smtp://127.0.0.1:${server.address().port}` };
};
