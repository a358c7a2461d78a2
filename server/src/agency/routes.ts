import type { Handlers } from '../platform/handlers';
import { readAgency } from './agency';

export const agencyHandlers = {
  async getAgency(ctx) {
    const { name, contact, currency, bankDetails } = await readAgency(ctx);
    return { name, contact, currency, bankDetails };
  },
  async getCatalog(ctx) {
    const { subjects, levels } = await readAgency(ctx);
    return { subjects, levels };
  },
} satisfies Partial<Handlers>;
