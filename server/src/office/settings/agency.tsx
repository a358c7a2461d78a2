import { limits, values } from '@chalkhour/contract';
import { and, gt, isNull, ne, or } from 'drizzle-orm';
import { z } from 'zod';
import { badField } from '../../platform/refusal';
import { agency, packages } from '../../schema';
import { currencyCodes } from '../../transfers/reading/currencies';
import { nothing } from '../inputs';
import { to } from '../links';
import { action, page } from '../routes';
import { Field, Select, TextArea } from '../ui/fields';
import { Form, Submit } from '../ui/Form';
import { Tabs } from '../ui/parts';

const LONGEST = { contact: 200, bankDetails: 500 };

const currencyNames = new Intl.DisplayNames('en-GB', { type: 'currency' });
const currencies = [...currencyCodes].map((code) => ({ value: code, label: `${code} · ${currencyNames.of(code)}` }));
const zones = [...Intl.supportedValuesOf('timeZone'), 'UTC'];

export const AgencyTabs = ({ current }: { current: string }) => (
  <Tabs
    label="Agency"
    tabs={{ [to.agency]: 'Details', [to.lists]: 'Subjects and levels' }}
    current={current}
    href={String}
  />
);

const agencyPage = page(
  to.agency,
  nothing,
  async (_ctx, { agency: { name, contact, currency, timezone, bankDetails } }) => ({
    title: 'Agency',
    about: 'What families and tutors see of you in the app and in email.',
    body: (
      <>
        <AgencyTabs current={to.agency} />
        <div className="narrow">
          <Form name="save">
            <Field name="name" label="Agency name" value={name} maxLength={limits.name} />
            <Field
              name="contact"
              label="Contact"
              value={contact}
              maxLength={LONGEST.contact}
              hint="An email address, a phone number or both."
            />
            <TextArea
              name="bankDetails"
              label="Bank details"
              rows={4}
              value={bankDetails}
              maxLength={LONGEST.bankDetails}
              hint="Account name, sort code and number or IBAN, one to a line. While this is empty, nobody can pay by transfer."
              optional
            />
            <div className="pair">
              <Select
                name="currency"
                label="Currency"
                options={currencies}
                value={currency}
                hint="For packages and bank statements."
              />
              <Select
                name="timezone"
                label="Time zone"
                options={[...new Set([...zones, timezone])].map((zone) => ({
                  value: zone,
                  label: zone.replaceAll('_', ' '),
                }))}
                value={timezone}
                hint="For times here, and where months begin."
              />
            </div>
            <Submit>Save details</Submit>
          </Form>
        </div>
      </>
    ),
  }),
);

const details = z.object({
  name: values.personName,
  contact: values.filledText(LONGEST.contact, 'Say how families can reach you'),
  bankDetails: values.text(LONGEST.bankDetails),
  currency: z.enum([...currencyCodes], 'Choose a currency'),
  timezone: values.timezone,
});

const save = action(agencyPage, 'save', details, async ({ db, now }, desk, changes) => {
  const notEnded = or(isNull(packages.activeTo), gt(packages.activeTo, now));
  if (await db.$count(packages, and(ne(packages.currency, changes.currency), notEnded)))
    throw badField('currency', 'End the packages that are priced in the present currency first');
  await db.update(agency).set(changes);
  return {
    did: `Saved the agency’s details${changes.bankDetails === desk.agency.bankDetails ? '' : ', with new bank details'}`,
    link: to.agency,
    // The first time, it leads back to the steps that are left.
    next: desk.agency.contact ? to.agency : to.today,
  };
});

export const agencyRoutes = [agencyPage, save];
