import { config } from 'dotenv';
import { sweeps } from './jobs';
import { webBuildFolder } from './paths';
import { explainFailedStart, stopOnSignal } from './platform/lifecycle';
import { createLog } from './platform/log';
import { readSettings, serverSettings } from './platform/settings';
import { startServer } from './server';

config({ quiet: true });
const settings = readSettings(serverSettings);
const log = createLog();

// An agency with a card processor or a push sender hands them in here, as `cards` and `push`.
const server = await startServer({
  databaseUrl: settings.DATABASE_URL,
  databaseConnections: settings.DATABASE_CONNECTIONS,
  jwtSecret: settings.JWT_SECRET,
  smtpUrl: settings.SMTP_URL,
  mailFrom: settings.MAIL_FROM,
  publicUrl: settings.PUBLIC_URL,
  port: settings.PORT,
  host: settings.HOST,
  trustedProxies: settings.TRUSTED_PROXIES,
  webRoot: webBuildFolder,
  clock: () => new Date(),
  sweeps,
  log,
}).catch(explainFailedStart);

stopOnSignal(server.stop);
log.info({ port: settings.PORT }, 'listening');
