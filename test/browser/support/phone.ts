import type { Browser, BrowserContextOptions, Locator } from 'playwright-core';

export interface PhoneOptions extends BrowserContextOptions {
  /** Where the device's clock starts. */
  now: string | Date;
  /** 2 for 200% text. */
  textScale?: number;
}

type Name = string | RegExp;
type Role = Parameters<Locator['getByRole']>[0];

// Chromium itself logs each refused or failed request.
const fromChromium = /^Failed to load resource/;

/** The app in a browser of a phone's size, driven by what a user can see. */
export async function openPhone(browser: Browser, baseURL: string, { now, textScale = 1, ...options }: PhoneOptions) {
  const context = await browser.newContext({
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    ...options,
  });
  context.setDefaultTimeout(Number(process.env.STEP_TIMEOUT_MS ?? 45_000));
  await context.clock.setSystemTime(now);
  const page = await context.newPage();
  const devTools = await context.newCDPSession(page);
  await devTools.send('Page.setFontSizes', { fontSizes: { standard: 16 * textScale } });

  const complaints: string[] = [];
  context.on('weberror', (error) => complaints.push(String(error.error().stack)));
  context.on('console', (message) => {
    if (['error', 'warning'].includes(message.type()) && !fromChromium.test(message.text()))
      complaints.push(message.text());
  });

  // An open sheet comes last in the document.
  const find = (role: Role, name: Name) => page.getByRole(role, { name, exact: true }).last();
  const text = (words: Name) => page.getByText(words, { exact: true }).filter({ visible: true });

  const phone = {
    context,
    page,
    devTools,
    complaints,
    find,
    text,
    tap: (name: Name, role: Role = 'button') => find(role, name).click(),
    tab: (name: Name) => find('tab', name).click(),
    pick: (name: Name) => find('radio', name).click(),
    async fill(fields: Record<string, string>) {
      for (const [label, value] of Object.entries(fields)) await find('textbox', label).fill(value);
    },
    async sees(...all: Name[]) {
      for (const words of all) await text(words).first().waitFor();
    },
    seesNo: (words: Name) => text(words).first().waitFor({ state: 'detached' }),
    /** Waits for a screen or a sheet to be there, and to have loaded. */
    async on(title: Name) {
      await find('heading', title).waitFor();
      await find('progressbar', 'Loading').waitFor({ state: 'hidden' });
    },
    hasCredits: (available: number) => find('group', `Available credits: ${available}`).waitFor(),
    async signIn({ email, password }: { email: string; password: string }) {
      await phone.tap('Sign in');
      await phone.fill({ Email: email, Password: password });
      await phone.tap('Sign in');
      await phone.seesNo('Forgot your password?');
    },
  };
  return phone;
}

export type Phone = Awaited<ReturnType<typeof openPhone>>;
