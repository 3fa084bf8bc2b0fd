import { expect } from '@playwright/test';

interface StoredEmail {
  id: string;
  to: { address: string }[];
  subject: string;
  text: string;
  html: string;
  attachments?: { contentType: string; generatedFileName: string }[];
}

export async function listEmails(recipient: string) {
  const response = await fetch(`${process.env.TEST_MAILBOX_URL}/email`);
  const emails: StoredEmail[] = await response.json();
  return emails.filter(email => email.to.some(({ address }) => address === recipient));
}

/** Returns the newest message that the worker delivered to `recipient`. */
export async function waitForEmail(recipient: string) {
  await expect.poll(() => listEmails(recipient), { timeout: 60_000 }).not.toHaveLength(0);
  return (await listEmails(recipient)).at(-1)!;
}

export async function readAttachment(email: StoredEmail, contentType: string) {
  const attachment = email.attachments?.find(item => item.contentType === contentType);
  expect(attachment, `an attachment of type ${contentType}`).toBeDefined();
  const response = await fetch(
    `${process.env.TEST_MAILBOX_URL}/email/${email.id}/attachment/${attachment?.generatedFileName}`,
  );
  return Buffer.from(await response.arrayBuffer());
}
