import { limits, values } from '@chalkhour/contract';
import { z } from 'zod';

// A form sends everything as text, and a field that was left empty as "".

export const nothing = z.object({});
export const byId = z.object({ id: values.id });
export const paged = z.object({ cursor: z.string().optional() });
export const searchText = values.text(limits.email).default('');

export const withReason = z.object({ reason: values.filledText(limits.reason, 'Give a reason').prefault('') });
/** Something done to one thing, for a reason. */
export const explained = withReason.extend(byId.shape);
export const pagedById = paged.extend(byId.shape);

export const typedNumber = (min: number, max: number) =>
  z.preprocess(
    (typed) => (typeof typed === 'string' && /^\d+$/.test(typed.trim()) ? Number(typed) : typed),
    values.wholeNumber(min, max),
  );

export const unlessBlank = <Schema extends z.ZodType>(schema: Schema) =>
  z.preprocess((typed) => (typed === '' ? undefined : typed), schema.optional()).optional();

/** Checkboxes send nothing, one value or several. */
export const ticked = <Schema extends z.ZodType>(list: Schema) =>
  z.preprocess((typed) => [typed].flat(), list).prefault([]);

export const creditsOnOffer = z.object({
  baseCredits: typedNumber(1, limits.credits),
  bonusCredits: unlessBlank(typedNumber(0, limits.credits)).transform((bonus) => bonus ?? 0),
});
