import { useState } from 'react';

import type { Money } from '@/api';
import { formatMoney, getCurrencyName, useTranslation, type CurrencyCode } from '@/i18n';
import { CurrencyFlag, CurrencyPicker, Group, ListRow } from '@/ui';

import { getBalanceMinor } from './selectors';

interface SourceCurrencyRowProps {
  balances: readonly Money[];
  value: CurrencyCode;
  onChange: (currency: CurrencyCode) => void;
}

/** Chooses the balance that pays. */
export function SourceCurrencyRow({ balances, value, onChange }: SourceCurrencyRowProps) {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const amount = formatMoney(getBalanceMinor(balances, value), value);

  return (
    <>
      <Group>
        <ListRow
          label={t('send.payFrom')}
          title={getCurrencyName(value)}
          subtitle={t('send.balance', { amount })}
          leading={<CurrencyFlag currency={value} />}
          onPress={() => setIsChoosing(true)}
        />
      </Group>
      <CurrencyPicker
        title={t('send.payFrom')}
        visible={isChoosing}
        value={value}
        balances={balances}
        onSelect={onChange}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}
