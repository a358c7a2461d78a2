import type { Browser, BrowserContextOptions } from 'playwright-core';
import { logins, testPassword } from '../../../dev/logins';
import { to } from '../../../server/src/office/links';

/** Signs in to the back office in a window of its own. */
export async function openOffice(browser: Browser, url: string, options: BrowserContextOptions = {}) {
  const page = await browser.newPage({ baseURL: url, viewport: { width: 1280, height: 860 }, ...options });
  const complaints: string[] = [];
  page.on('console', (message) => complaints.push(message.text()));
  const press = (name: string | RegExp) => page.getByRole('button', { name, exact: true }).click();
  const follow = (name: string | RegExp) => page.getByRole('link', { name }).first().click();
  async function fill(fields: Record<string, string>) {
    for (const [label, value] of Object.entries(fields))
      await page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(value);
  }
  const sees = (text: string | RegExp) => page.getByRole('main').getByText(text).first().waitFor();
  async function upload(statement: string) {
    await follow('Transfers');
    await follow('Upload a statement');
    await page
      .getByLabel('Statement file')
      .setInputFiles({ name: 'statement.csv', mimeType: 'text/csv', buffer: Buffer.from(statement) });
    await press('Upload and preview');
  }

  await page.goto(to.today);
  await fill({ Email: logins.administrator.email, Password: testPassword });
  await press('Sign in');
  await sees('Needs you');
  return { page, complaints, press, follow, fill, sees, upload };
}
