import { randomUUID } from 'node:crypto';
import { parse } from 'csv-parse/sync';
import { expect } from 'vitest';
import { logins, testPassword } from '../../dev/logins';
import { seedAdministrator } from '../../dev/seed/office';
import type { Actor } from '../../dev/stories';
import { to } from '../../server/src/office/links';
import { test as agencyTest, type Agency } from './agency';

type Fields = Record<string, unknown>;

const entities = { '&lt;': '<', '&quot;': '"', '&amp;': '&' };

/** What a reader sees of a page's main part. */
const textOf = (html: string) =>
  html
    .slice(Math.max(0, html.indexOf('<main')))
    .replace(/<[^>]*>/g, ' ')
    .replace(/&\w+;/g, (entity) => entities[entity])
    .replace(/\s+/g, ' ');

function encode(fields: Fields) {
  const body = fields.file instanceof File ? new FormData() : new URLSearchParams();
  for (const [name, value] of Object.entries(fields))
    for (const each of [value].flat()) if (each !== undefined) body.append(name, each as string);
  return body;
}

/** A browser without the browser: it keeps its cookie, and fills in a form's hidden fields as the last page had them. */
export class OfficeClient {
  cookie = '';
  csrf = '';

  constructor(
    readonly url: string,
    private readonly headers = {},
  ) {}

  async send(path: string, init: RequestInit = {}) {
    const headers = { ...this.headers, ...init.headers, cookie: this.cookie };
    const response = await fetch(this.url + path, { ...init, redirect: 'manual', headers });
    const bytes = Buffer.from(await response.arrayBuffer());
    const html = bytes.toString();
    this.cookie = response.headers.get('set-cookie')?.split(';')[0] ?? this.cookie;
    this.csrf = /name="csrf" value="([^"]+)"/.exec(html)?.[1] ?? this.csrf;
    const { status, headers: replied } = response;
    return { status, headers: replied, location: replied.get('location') ?? '', bytes, html, text: textOf(html) };
  }

  post(path: string, fields: Fields = {}) {
    return this.send(path, { method: 'POST', body: encode({ csrf: this.csrf, key: randomUUID(), ...fields }) });
  }

  /** The words of a page that must open. */
  async read(path: string) {
    const { status, text } = await this.send(path);
    expect(status, `${path}: ${text}`).toBe(200);
    return text;
  }

  /** Sends a form that must be accepted, and gives the words of the page that it leads to. */
  async submit(path: string, fields?: Fields) {
    const { status, location, text } = await this.post(path, fields);
    expect(status, `${path}: ${text}`).toBe(303);
    return this.read(location);
  }

  async signIn(email = logins.administrator.email, password = testPassword) {
    await this.send(to.signIn);
    const answer = await this.post(to.signIn, { email, password });
    if (answer.location) await this.send(answer.location);
    return answer;
  }

  /** Gives the address of its preview. */
  async upload(contents: string | Buffer, name = 'statement.csv') {
    const { status, location, text } = await this.post(`${to.statements}/upload`, { file: new File([contents], name) });
    expect(status, text).toBe(303);
    return location;
  }

  async import(contents: string | Buffer) {
    return this.submit(`${await this.upload(contents)}/import`);
  }

  async download(name: string, month?: string): Promise<Record<string, string>[]> {
    return parse((await this.send(to.report(name, month))).bytes, { bom: true, columns: true });
  }
}

export async function signedInTo({ url }: { url: string }, email?: string) {
  const client = new OfficeClient(url);
  expect((await client.signIn(email)).status).toBe(303);
  return client;
}

/** A test that is handed an agency, and its administrator signed in. */
export const test = agencyTest.extend<{ admin: OfficeClient }>({
  async admin({ agency }, run) {
    await seedAdministrator(agency);
    await run(await signedInTo(agency));
  },
});

/** Starts a purchase of the starter pack: £100 for 100 credits and 20 bonus. */
export async function topUp({ api }: Actor, cardToken?: string) {
  const { id } = (await api.listPackages()).items.find(({ priceMinor }) => priceMinor === 10_000)!;
  return api.createPurchase({ packageId: id, method: cardToken ? 'card' : 'transfer', cardToken });
}

/** The processor turns out to have taken the money for a purchase that its payer gave up. */
export async function payLateByCard(agency: Agency, payer: Actor) {
  const purchase = await topUp(payer, 'tok_slow');
  agency.cards.charges.set(purchase.paymentRef, { status: 'pending' });
  await payer.api.abandonPurchase(purchase);
  agency.cards.charges.set(purchase.paymentRef, { status: 'succeeded' });
  await agency.runJobs();
  return purchase;
}

/** Each line is its text, then its amount and its date unless they are £100 on 1 February. */
export const statementOf = (...lines: (string | string[])[]) =>
  [
    'Date,Description,Amount',
    ...lines
      .map((line) => [line].flat())
      .map(([text, amount = '100.00', date = '2027-02-01']) => `${date},"${text.replaceAll('"', '""')}",${amount}`),
  ].join('\r\n');

export const transfersOf = (agency: Agency) =>
  agency.sql('select id, text, status, doubt from transfers order by number');

export const creditsOf = async ({ api }: Actor) => (await api.getWallet()).available;
