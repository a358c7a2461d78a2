import { stopOnSignal } from '../../server/src/platform/lifecycle';
import { startSeededServer } from './seededServer';

const server = await startSeededServer();
stopOnSignal(server.stop);
console.log(`The API is listening on ${server.url}`);
