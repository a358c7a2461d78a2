import { limits } from '@chalkhour/contract';
import { describe, expect } from 'vitest';
import { to } from '../../server/src/office/links';
import { importStatement } from '../../server/src/transfers/statements';
import { creditsOf, payLateByCard, statementOf, test, topUp, transfersOf } from '../support/office';

async function awaitingMoney(agency) {
  const parent = await agency.parent();
  const purchase = await topUp(parent);
  return { parent, purchase, ref: purchase.paymentRef, confirm: `${to.purchase(purchase.id)}/confirm` };
}

const outcomes = async (agency) =>
  (await transfersOf(agency)).map(({ status, doubt }) => (status === 'waiting' ? doubt : status));
const lastTransfer = async (agency) => to.transfer((await transfersOf(agency)).at(-1).id);

describe('a statement', () => {
  test('credits nothing in its preview, then credits and bonus once, and the payer is told', async ({
    agency,
    admin,
  }) => {
    const { parent, ref } = await awaitingMoney(agency);
    const preview = await admin.upload(
      statementOf(`P RAMAN ${ref.slice(0, 3).toLowerCase()} ${ref.slice(3)}`, ['Rent', '-5']),
    );
    expect(await admin.read(preview)).toMatch(
      /Import and credit 1 transfer.*Money out, ignored 1 .*Priya Raman Exact match/,
    );
    expect(await creditsOf(parent)).toBe(0);

    expect(await admin.submit(`${preview}/import`)).toContain('Credited 1 ');
    expect((await parent.api.listLedger()).items).toMatchObject([
      { type: 'bonus', amount: 20 },
      { type: 'purchase', amount: 100 },
    ]);
    expect((await parent.api.listNotices()).items).toMatchObject([{ title: '120 credits added' }]);
    expect((await admin.post(`${preview}/import`)).status).toBe(409);
    expect(await agency.sql('select file from bank_statements')).toEqual([{ file: null }]);
  });

  test('matches only an exact reference, amount and currency', async ({ agency, admin }) => {
    const { parent, ref } = await awaitingMoney(agency);
    const [other, byCard] = [await topUp(parent), await topUp(parent, 'tok_declined')];
    await admin.import(
      statementOf(`${ref}7`, [ref, '99.99'], [ref, '€100.00'], `${ref} ${other.paymentRef}`, byCard.paymentRef, [
        ref,
        '-100.00',
      ]),
    );
    expect(await outcomes(agency)).toEqual([
      'no_reference',
      'other_amount',
      'other_currency',
      'several_references',
      'card_purchase',
    ]);
    expect(await creditsOf(parent)).toBe(0);
  });

  test('adds nothing when it comes again, overlaps, or has another layout', async ({ agency, admin }) => {
    const { parent, ref } = await awaitingMoney(agency);
    const next = await topUp(parent);
    await admin.import(statementOf(`RAMAN ${ref}`, 'Zoë, no reference'));
    expect(await admin.import(statementOf(`RAMAN ${ref}`, 'ZOE no  reference'))).toContain('Seen before 2 ');
    await admin.import(statementOf(next.paymentRef, `RAMAN ${ref}`));
    await admin.import(`Posted;Memo;Paid in\n1 Feb 2027;FASTER PAYMENT ${ref} 0042;100,00`);
    expect(await outcomes(agency)).toEqual(['credited', 'no_reference', 'credited']);
    expect(await creditsOf(parent)).toBe(240);
  });

  test('loses no payment that looks like another', async ({ agency, admin }) => {
    const { ref } = await awaitingMoney(agency);
    await admin.import(statementOf(ref));
    await admin.import(statementOf(ref, ref));
    await admin.import(statementOf(ref, ref));
    await admin.import(statementOf(`${ref} in the evening`));
    expect(await outcomes(agency)).toEqual(['credited', 'paid_again', 'look_alike']);
    expect(await admin.read(await lastTransfer(agency))).toMatch(new RegExp(`on other statements.*${ref} Credited`));
  });

  test('cannot be imported until an ambiguous date is settled, and takes the columns chosen', async ({
    agency,
    admin,
  }) => {
    const { parent, ref } = await awaitingMoney(agency);
    const preview = await admin.upload(`Date,Details,Type,Amount\n01/02/2027,Raman,${ref},100.00`);
    expect(await admin.read(preview)).toMatch(/Row 2 has “01\/02\/2027”.*1 February 2027.*2 January 2027/);
    expect((await admin.post(`${preview}/import`)).status).toBe(409);
    await admin.submit(`${preview}/import?dateOrder=dmy&date=0&amount=3&text=1&text=2&currency=`);
    expect(await creditsOf(parent)).toBe(120);
    expect(await admin.read(await lastTransfer(agency))).toContain('Received on 1 February 2027');
  });

  test('is finished by a sweep if its server stops, and is forgotten if never imported', async ({ agency, admin }) => {
    const { parent, ref } = await awaitingMoney(agency);
    const [halfDone, abandoned] = [await admin.upload(statementOf(ref)), await admin.upload(statementOf('Other'))];
    await agency.office((tx) => importStatement(tx, halfDone.split('/').at(-1), {}));
    await agency.advanceTo('2027-02-09T09:00:00Z');
    expect(await creditsOf(parent)).toBe(120);
    await admin.signIn();
    expect([(await admin.send(halfDone)).status, (await admin.send(abandoned)).status]).toEqual([200, 404]);
  });

  test('is refused beside the field when too large or no statement', async ({ agency, admin }) => {
    const upload = (bytes) => admin.post(`${to.statements}/upload`, { file: new File([bytes], 'march.csv') });
    for (const size of [limits.uploadBytes + 1, 3 * limits.uploadBytes])
      expect(await upload(Buffer.alloc(size, 'a'))).toMatchObject({
        status: 413,
        html: expect.stringContaining('class="error">A statement can be 10 MB'),
      });
    expect(await upload('PK\x03\x04\0\0')).toMatchObject({ status: 400, text: expect.stringContaining('as CSV') });
    expect(await agency.sql('select from bank_statements')).toEqual([]);
  });
});

describe('a transfer confirmed by hand', () => {
  test('is credited once, and its line attaches even if the bank dates it later', async ({ agency, admin }) => {
    const { parent, ref, confirm } = await awaitingMoney(agency);
    expect(await admin.submit(confirm)).toContain('Confirmed £100.00 and added 120 credits');
    expect((await admin.post(confirm)).status).toBe(409);
    await admin.import(statementOf([ref, '100.00', '2027-02-04'], [ref, '100.00', '2027-02-03']));
    expect(await outcomes(agency)).toEqual(['attached', 'paid_again']);
    expect(await creditsOf(parent)).toBe(120);
  });

  test("does not swallow next month's payment under the same reference", async ({ agency, admin }) => {
    const { parent, ref, confirm } = await awaitingMoney(agency);
    await admin.submit(confirm);
    await admin.import(statementOf([ref, '100.00', '2027-03-01']));
    const transfer = await lastTransfer(agency);
    expect(await admin.read(transfer)).toMatch(/new money under an old reference.*credits of Starter pack/);

    const asNewMoney = { payerId: parent.id, baseCredits: 100, bonusCredits: 20, reason: 'Standing order' };
    await admin.submit(`${transfer}/credit`, asNewMoney);
    expect((await admin.post(`${transfer}/credit`, asNewMoney)).status).toBe(409);
    await admin.import(statementOf(ref, [ref, '100.00', '2027-03-01']));
    expect(await outcomes(agency)).toEqual(['credited', 'attached']);
    expect(await creditsOf(parent)).toBe(240);
  });

  test('is pointed out when its line shows another amount', async ({ agency, admin }) => {
    const { ref, confirm } = await awaitingMoney(agency);
    await admin.submit(confirm);
    await admin.import(statementOf([ref, '99.50']));
    expect(await admin.read(await lastTransfer(agency))).toContain('That purchase was confirmed by hand');
  });

  test('is offered first for a line with a mistyped reference, which then credits nothing', async ({
    agency,
    admin,
  }) => {
    const { parent, purchase, ref, confirm } = await awaitingMoney(agency);
    await topUp(await agency.parent({ name: 'Someone Else' }));
    await admin.submit(confirm);
    await admin.import(statementOf(`${ref.slice(0, 7)}0`));
    const transfer = await lastTransfer(agency);
    expect(await admin.read(transfer)).toMatch(/Priya Raman.*Adds nothing more.*Someone Else/);
    await admin.submit(`${transfer}/pay`, { purchaseId: purchase.id });
    expect([await outcomes(agency), await creditsOf(parent)]).toEqual([['attached'], 120]);
  });
});

describe('money that waits for a person', () => {
  test('came after its purchase was given up, and is credited once', async ({ agency, admin }) => {
    const { parent, purchase, ref, confirm } = await awaitingMoney(agency);
    await parent.api.abandonPurchase(purchase);
    await admin.import(statementOf(ref, ref));
    expect([await outcomes(agency), await creditsOf(parent)]).toEqual([['late', 'late'], 0]);
    expect((await admin.post(confirm)).text).toContain('A transfer with this reference is waiting');

    const pay = async ({ id }) => (await admin.post(`${to.transfer(id)}/pay`, { purchaseId: purchase.id })).status;
    const [first, second] = await transfersOf(agency);
    expect([await pay(first), await pay(first), await pay(second)]).toEqual([303, 409, 409]);
    expect(await creditsOf(parent)).toBe(120);
  });

  test('is the wrong amount, and is sold at what came', async ({ agency, admin }) => {
    const { parent, purchase, ref } = await awaitingMoney(agency);
    await admin.import(statementOf([ref, '90.10']));
    const transfer = await lastTransfer(agency);
    expect((await admin.post(`${transfer}/pay`, { purchaseId: purchase.id })).status).toBe(409);
    await admin.submit(`${transfer}/credit`, { payerId: parent.id, baseCredits: 90, reason: 'Short' });
    expect((await parent.api.listPurchases()).items).toMatchObject([
      { status: 'succeeded', credits: 90 },
      { status: 'failed' },
    ]);
    expect((await admin.post(`${to.purchase(purchase.id)}/confirm`)).status).toBe(409);
    expect(await admin.download('sales')).toMatchObject([{ Amount: '90.10', Credits: '90' }]);
  });

  test('cannot go to a tutor or a deleted account, and can be set aside and brought back', async ({
    agency,
    admin,
  }) => {
    const [tutor, gone] = [await agency.tutor(), await agency.parent()];
    await gone.api.deleteAccount({ password: gone.password });
    await admin.import(statementOf('Interest', 'Grant'));
    const transfer = await lastTransfer(agency);
    for (const { id } of [tutor, gone])
      expect((await admin.post(`${transfer}/credit`, { payerId: id, baseCredits: 1, reason: 'A slip' })).status).toBe(
        409,
      );

    const ids = (await transfersOf(agency)).map(({ id }) => id);
    expect(await admin.submit(`${to.transfers}/set-aside`, { ids, reason: 'Not lessons' })).toContain(
      'No transfer is waiting',
    );
    await admin.submit(`${transfer}/bring-back`);
    expect(await outcomes(agency)).toEqual(['set_aside', 'no_reference']);
  });

  test('was taken late from a card, and is credited or paid back, once', async ({ agency, admin }) => {
    const parent = await agency.parent();
    const [kept, returned] = [await payLateByCard(agency, parent), await payLateByCard(agency, parent)];
    const declined = await topUp(parent, 'tok_declined');
    expect(await admin.read(to.today)).toContain('2 card payments came late');

    await admin.submit(`${to.purchase(kept.id)}/confirm`);
    await admin.submit(`${to.purchase(returned.id)}/returned`, { reason: 'Asked for it back' });
    for (const { id } of [kept, returned, declined])
      expect((await admin.post(`${to.purchase(id)}/confirm`)).status).toBe(409);
    expect(await creditsOf(parent)).toBe(120);
    expect(await admin.read(to.today)).toContain('Nothing is waiting');
  });
});
