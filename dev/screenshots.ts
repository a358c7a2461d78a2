import { launchChromium } from '../test/browser/support/chromium';
import { openPhone, type Phone } from '../test/browser/support/phone';
import { startAgency } from '../test/support/agency';
import { exportWeb } from './app/exportWeb';
import { logins, testPassword } from './logins';
import { seedPeople } from './seed/people';

const { webRoot, remove } = await exportWeb();
const agency = await startAgency({ webRoot, now: null });
const browser = await launchChromium();

async function phoneOf({ email }: { email: string }, colorScheme: 'light' | 'dark') {
  const phone = await openPhone(browser, agency.url, { now: new Date(), colorScheme, deviceScaleFactor: 2 });
  await phone.page.goto('/');
  await phone.signIn({ email, password: testPassword });
  return phone;
}

async function shoot(phone: Phone, title: string | RegExp, name: string) {
  await phone.on(title);
  const path = `docs/screenshots/${name}.png`;
  // Long enough for the day strip to stop scrolling.
  await phone.page.waitForTimeout(600);
  await phone.page.screenshot({ path });
  console.log(path);
}

try {
  await seedPeople(agency);
  await agency.runJobs();

  const parent = await phoneOf(logins.parent, 'light');
  await shoot(parent, /^Hello/, 'home');
  await parent.tab('Schedule');
  await shoot(parent, 'Schedule', 'schedule');
  await parent.tab('Balance');
  await shoot(parent, 'Balance', 'balance');
  await parent.tab('Find Tutor');
  await parent.pick('Maths');
  await parent.pick('GCSE');
  await shoot(parent, 'Find Tutor', 'find-tutor');
  await parent.tap(/Tom Okafor/);
  await parent.on('Tutor');
  await parent.page
    .getByRole('radio', { name: /^\d\d:00$/ })
    .first()
    .click();
  await shoot(parent, 'Tutor', 'tutor');

  await shoot(await phoneOf(logins.tutor, 'dark'), /^Hello/, 'tutor-home-dark');
} finally {
  await browser.close();
  await agency.stop();
  await remove();
}
