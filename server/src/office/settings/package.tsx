import { currencyDecimals, limits, values } from '@chalkhour/contract';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../platform/context';
import { only } from '../../platform/database';
import { badField, conflict, found } from '../../platform/refusal';
import { dayOf } from '../../platform/time';
import { wallClock } from '../../platform/zones';
import { packages } from '../../schema';
import { readDecimal, toDecimal, toMinorUnits } from '../../transfers/reading/amounts';
import type { Desk } from '../desk';
import { byId, creditsOnOffer, nothing, unlessBlank } from '../inputs';
import { to } from '../links';
import { action, page } from '../routes';
import { CreditFields, Field } from '../ui/fields';
import { Form, Submit } from '../ui/Form';
import { credits, money } from '../ui/wording';
import { hasEnded, lastMoment, type Package } from './packageList';

const readPackage = async ({ db }: Context, id: string) =>
  found((await db.select().from(packages).where(eq(packages.id, id)))[0], 'package');

function PackageForm({
  agency: { currency, timezone },
  offer,
  now,
}: Pick<Desk, 'agency'> & { offer?: Package; now: Date }) {
  const clock = wallClock(timezone);
  return (
    <div className="narrow">
      <Form name="save">
        <Field name="name" label="Package name" value={offer?.name} maxLength={limits.label} />
        <Field
          name="price"
          label={`Price in ${currency}`}
          inputMode="decimal"
          value={offer?.currency === currency ? toDecimal(offer.priceMinor, currency) : ''}
        />
        <CreditFields baseCredits={offer?.baseCredits} bonusCredits={offer?.bonusCredits} />
        <div className="pair">
          <Field name="firstDay" label="First day on sale" type="date" value={clock.dateAt(offer?.activeFrom ?? now)} />
          <Field
            name="lastDay"
            label="Last day (optional)"
            type="date"
            value={offer?.activeTo ? clock.dateAt(lastMoment(offer.activeTo)) : ''}
            optional
          />
        </div>
        <Submit>Save package</Submit>
      </Form>
    </div>
  );
}

const back = { label: 'Packages', href: to.packages };

const newPackagePage = page(to.package('new'), nothing, async ({ now }, { agency }) => ({
  title: 'Add a package',
  about: 'Bonus credits show as a badge in the app, and arrive with the payment.',
  back,
  body: <PackageForm agency={agency} now={now} />,
}));

const packagePage = page(to.package(':id'), byId, async (ctx, { agency }, { id }) => {
  const offer = await readPackage(ctx, id);
  return {
    title: offer.name,
    about: 'A purchase that has been started keeps the price and credits that it was started at.',
    back,
    actions: !hasEnded(offer, ctx.now) && (
      <Form name="end">
        <Submit look="danger">Take off sale now</Submit>
      </Form>
    ),
    body: <PackageForm agency={agency} offer={offer} now={ctx.now} />,
  };
});

const typedPackage = z.object({
  name: values.filledText(limits.label, 'Enter a name'),
  price: values.filledText(limits.label, 'Enter a price'),
  ...creditsOnOffer.shape,
  firstDay: values.date,
  lastDay: unlessBlank(values.date),
});

function termsOf(
  { currency, timezone }: Desk['agency'],
  { price, firstDay, lastDay, ...offer }: z.output<typeof typedPackage>,
) {
  // "1.200" is refused in pounds, since someone may mean twelve hundred by it.
  const tooFine = (price.split('.')[1]?.length ?? 0) > currencyDecimals(currency);
  const priceMinor = toMinorUnits(readDecimal(price, 'point') ?? '0', currency);
  if (!priceMinor || tooFine) throw badField('price', `Enter a price like ${toDecimal(12_500, currency)}`);
  if (lastDay && lastDay < firstDay) throw badField('lastDay', 'The last day cannot be before the first');
  const clock = wallClock(timezone);
  const activeTo = lastDay ? clock.instantAt(dayOf(lastDay) + 1) : null;
  return { ...offer, priceMinor, currency, activeFrom: clock.instantAt(dayOf(firstDay)), activeTo };
}

const deed = (verb: string, { id, name, priceMinor, currency, baseCredits, bonusCredits }: Package) => ({
  did: `${verb} ${name}: ${credits(baseCredits + bonusCredits)} for ${money(priceMinor, currency)}`,
  link: to.package(id),
  next: to.packages,
});

const changePackage = async ({ db }: Context, id: string, changes: Partial<Package>) =>
  only(await db.update(packages).set(changes).where(eq(packages.id, id)).returning());

const add = action(newPackagePage, 'save', typedPackage, async ({ db }, { agency }, typed) =>
  deed('Added', only(await db.insert(packages).values(termsOf(agency, typed)).returning())),
);

const change = action(
  packagePage,
  'save',
  typedPackage.extend(byId.shape),
  async (tx, { agency }, { id, ...typed }) => {
    const { activeTo } = await readPackage(tx, id);
    // One that was taken off sale earlier today must not come back until midnight.
    const endsAsBefore = activeTo && wallClock(agency.timezone).dateAt(lastMoment(activeTo)) === typed.lastDay;
    return deed('Saved', await changePackage(tx, id, { ...termsOf(agency, typed), ...(endsAsBefore && { activeTo }) }));
  },
);

const end = action(packagePage, 'end', byId, async (tx, _desk, { id }) => {
  const offer = await readPackage(tx, id);
  if (hasEnded(offer, tx.now)) throw conflict('ended', 'This package is already off sale.');
  const activeFrom = offer.activeFrom < tx.now ? offer.activeFrom : tx.now;
  return deed('Ended', await changePackage(tx, id, { activeFrom, activeTo: tx.now }));
});

export const packageRoutes = [newPackagePage, add, packagePage, change, end];
