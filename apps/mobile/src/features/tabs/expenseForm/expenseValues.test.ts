import { buildExpense, buildTab, buildTransaction } from '@dev/testing';

import { buildEditedValues, buildNewValues, buildSplit } from './expenseValues';

function buildExactValues(amountText) {
  const shareValues = { sam: { weight: 1, amountText }, alex: { weight: 1, amountText: '' } };
  return { amountText: '2.55', currency: 'USD', splitMode: 'exact', shareValues };
}

it.each(['2,55', '2.55'])('reads a share of %s as 255 minor units', (amountText) => {
  expect(buildSplit(buildExactValues(amountText)).shares).toEqual([
    { memberId: 'sam', amountMinor: 255 },
  ]);
});

it('builds no split while a share is not an amount', () => {
  expect(buildSplit(buildExactValues('2.5.5'))).toBeNull();
});

it('prefills a converted payment with what the recipient got', () => {
  const payment = buildTransaction({ counterAmountMinor: 270_50, counterCurrency: 'BRL' });

  expect(buildNewValues(buildTab(), payment)).toMatchObject({
    amountText: '270.50',
    currency: 'BRL',
    description: 'Alex',
  });
});

it("edits exact shares in the expense's own currency", () => {
  const shares = [{ memberId: 'sam', weight: 100_00, amountMinor: 18_52 }];
  const expense = buildExpense({
    amountMinor: 100_00,
    currency: 'BRL',
    splitMode: 'exact',
    shares,
  });

  expect(buildSplit(buildEditedValues(expense)).shares).toEqual([
    { memberId: 'sam', amountMinor: 100_00 },
  ]);
});
