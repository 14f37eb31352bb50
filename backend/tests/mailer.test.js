import { once } from 'node:events';
import { createServer } from 'node:net';
import { createInterface } from 'node:readline';
import { expect, onTestFinished, test } from 'vitest';
import { createSmtpMailer } from '../src/mailer.js';

/** Accepts every message, and collects the lines that it receives. */
const startSmtpServer = async () => {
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

test('a message is delivered over SMTP from the configured sender', async () => {
    const { lines, smtpUrl } = await startSmtpServer();
    const mailer = createSmtpMailer({ smtpUrl, mailFrom: 'Matside <hello@example.com>' });

    await mailer.sendMail({ to: 'nora@example.com', subject: 'Reset', text: 'Your code is K7M4Q2' });

    expect(lines).toEqual(
        expect.arrayContaining([
            'MAIL FROM:<hello@example.com>',
            'RCPT TO:<nora@example.com>',
            'Your code is K7M4Q2',
        ]),
    );
});
