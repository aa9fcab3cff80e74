const NODE_INTL = Intl;

afterEach(() => {
  globalThis.Intl = NODE_INTL;
});

it('selects plurals with only the Intl parts that Hermes has', () => {
  const { Collator, DateTimeFormat, getCanonicalLocales, NumberFormat } = NODE_INTL;
  globalThis.Intl = { Collator, DateTimeFormat, getCanonicalLocales, NumberFormat };
  jest.resetModules();

  const { i18n } = jest.requireActual('./instance');

  expect(new Intl.PluralRules('en').select(1)).toBe('one');
  expect([1, 2].map((count) => i18n.t('common.secondsLeft', { count }))).toEqual([
    '1 second left',
    '2 seconds left',
  ]);
});
