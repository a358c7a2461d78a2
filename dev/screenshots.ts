import { launchChromium } from '../test/browser/support/chromium';
import { openPhone, type Phone } from '../test/browser/support/phone';
import { exportWeb } from './app/exportWeb';
import { dropDatabase, siblingDatabase } from './database';
import { logins, testPassword } from './logins';
import { seedAgency } from './seed/agency';
import { seedPeople } from './seed/people';
import { startDevServer } from './server/devServer';
import { runJobs } from './server/runJobs';

const { webRoot, remove } = await exportWeb();
const databaseUrl = siblingDatabase(`chalkhour_screenshots_${process.pid}`);
const server = await startDevServer({ databaseUrl, webRoot });
const browser = await launchChromium();

async function phoneOf({ email }: { email: string }, colorScheme: 'light' | 'dark') {
  const phone = await openPhone(browser, server.url, { now: new Date(), colorScheme, deviceScaleFactor: 2 });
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
  await seedAgency(server.services);
  await seedPeople(server);
  await runJobs(server.services);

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
    .getByRole('radio', { name: /^\d\d:\d\d$/ })
    .first()
    .click();
  await shoot(parent, 'Tutor', 'tutor');

  await shoot(await phoneOf(logins.tutor, 'dark'), /^Hello/, 'tutor-home-dark');
} finally {
  await browser.close();
  await server.stop();
  await dropDatabase(databaseUrl);
  await remove();
}
