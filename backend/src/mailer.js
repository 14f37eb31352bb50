import nodemailer from 'nodemailer';

/** Returns a mailer whose `sendMail({ to, subject, text })` delivers over SMTP. */
export const createSmtpMailer = ({ smtpUrl, mailFrom }) =>
    nodemailer.createTransport(smtpUrl, { from: mailFrom });
