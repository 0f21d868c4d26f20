import { randomUUID } from 'node:crypto';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

const SMTP_TIMEOUT_MS = 10_000;

/** Sends through SMTP if it is configured, else writes `.eml` files. `send` says whether it worked. */
export function createMailer({ smtpUrl, mailFrom, mailDir }, log) {
  async function deliver(message) {
    const { createTransport } = await import('nodemailer');
    if (smtpUrl) {
      const timeouts = { connectionTimeout: SMTP_TIMEOUT_MS, greetingTimeout: SMTP_TIMEOUT_MS };
      await createTransport({ url: smtpUrl, ...timeouts }).sendMail(message);
      return;
    }
    const built = await createTransport({ streamTransport: true, buffer: true }).sendMail(message);
    const file = path.join(mailDir, `${Date.now()}-${randomUUID().slice(0, 8)}`);
    await mkdir(mailDir, { recursive: true });
    await writeFile(file, built.message);
    await rename(file, `${file}.eml`);
  }

  return {
    async send({ to, subject, lines }) {
      try {
        await deliver({ from: mailFrom, to: { address: to }, subject, text: lines.join('\n\n') });
        return true;
      } catch (error) {
        log.error({ code: error.code }, 'Mail could not be sent');
        return false;
      }
    },
  };
}
