import { CURRENCY_CODES, getCurrencyName, useTranslation, type CurrencyCode } from '@/i18n';

import { Amount } from './Amount';
import { CurrencyFlag } from './CurrencyFlag';
import { OptionSheet, type OptionSheetProps } from './OptionSheet';

export type CurrencyBalance = { currency: CurrencyCode; amountMinor: number };

type CurrencyPickerProps = Omit<OptionSheetProps<CurrencyCode>, 'options' | 'title'> & {
  title?: string;
  currencies?: readonly CurrencyCode[];
  /** Currencies with a balance come first and show it. */
  balances?: readonly CurrencyBalance[];
};

export function CurrencyPicker({
  title,
  currencies = CURRENCY_CODES,
  balances = [],
  ...sheetProps
}: CurrencyPickerProps) {
  const { t } = useTranslation();

  const options = currencies.map((currency) => {
    const balance = balances.find((candidate) => candidate.currency === currency);
    return {
      value: currency,
      title: currency,
      narrowTitle: true,
      subtitle: getCurrencyName(currency),
      leading: <CurrencyFlag currency={currency} />,
      trailing: balance && (
        <Amount
          amountMinor={balance.amountMinor}
          currency={currency}
          variant="subhead"
          color="textSecondary"
        />
      ),
    };
  });

  return (
    <OptionSheet
      {...sheetProps}
      title={title ?? t('amount.chooseCurrency')}
      options={[
        ...options.filter((option) => option.trailing),
        ...options.filter((option) => !option.trailing),
      ]}
    />
  );
}
