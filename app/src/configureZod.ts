import { z } from 'zod';

// The Content-Security-Policy forbids eval. Zod reads this as each schema is built.
z.config({ jitless: true });
