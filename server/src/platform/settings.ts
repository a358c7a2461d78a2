import { z } from 'zod';

const databaseUrl = z
  .string('is missing')
  .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host/database');
const url = (protocol: RegExp, example: string) =>
  z.string('is missing').pipe(z.url({ protocol, error: `must look like ${example}` }));
const wholeNumber = (min: number, max: number) =>
  z
    .string('is missing')
    .refine((value) => /^\d+$/.test(value) && +value >= min && +value <= max, `must be a number from ${min} to ${max}`)
    .transform(Number);

export const databaseSettings = z.object({ DATABASE_URL: databaseUrl });

export const serverSettings = databaseSettings.extend({
  JWT_SECRET: z
    .string('is missing')
    .refine(
      (secret) => secret.length >= 32 && new Set(secret).size >= 10,
      'is weak: use 32 or more random characters, such as the output of `openssl rand -hex 32`',
    ),
  SMTP_URL: url(/^smtps?$/, 'smtps://user:password@mail.example.com'),
  MAIL_FROM: z.string('is missing').regex(/\S@\S/, 'must look like "Agency <hello@example.com>"'),
  PUBLIC_URL: url(/^https?$/, 'https://lessons.example.com')
    .transform((address) => new URL(address))
    .refine(({ pathname }) => pathname === '/', 'must have no path')
    .transform(({ origin }) => origin),
  PORT: wholeNumber(1, 65535),
  HOST: z.string().optional(),
  TRUSTED_PROXIES: wholeNumber(0, 10).default(0),
  DATABASE_CONNECTIONS: wholeNumber(4, 500).default(10),
});

/** Stops the process, naming each setting that is wrong and never showing a value. */
export function readSettings<Schema extends z.ZodType>(schema: Schema) {
  const parsed = schema.safeParse(Object.fromEntries(Object.entries(process.env).filter(([, value]) => value)));
  if (parsed.success) return parsed.data;
  for (const { path, message } of parsed.error.issues) console.error(`${path.join('.')} ${message}`);
  process.exit(1);
}
