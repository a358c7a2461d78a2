import { start } from '@/start';
import { bankTransfer, createBilling } from '@/services/billing';
import { inboxChannel } from '@/services/push';

start({ billing: createBilling([bankTransfer]), push: inboxChannel });
