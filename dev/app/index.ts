import { start } from '@/start';
import { bankTransfer, cardPayment, createBilling } from '@/services/billing';
import { localPush, relayFromDevServer } from './localPush';
import { tokenizeTestCard } from './testTokenizer';

const push = localPush();
relayFromDevServer(push);

start({ billing: createBilling([cardPayment(tokenizeTestCard), bankTransfer]), push });
