import { expect, test } from 'vitest';
import { createSmtpMailer } from '../src/mailer.js';
import { startSmtpServer } from './support/smtpServer.js';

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
