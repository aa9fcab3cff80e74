import { useState } from 'react';

import { getErrorMessage } from '@/api';
import { getCurrencyName, useTranslation, type CurrencyCode } from '@/i18n';
import { useCurrentUser } from '@/session';
import {
  CurrencyFlag,
  CurrencyPicker,
  IconTile,
  ListRow,
  OptionSheet,
  useAppearance,
  useToast,
} from '@/ui';

import { useUpdateProfile } from './queries';

const APPEARANCES = [
  { value: 'system', icon: 'contrast-outline' },
  { value: 'light', icon: 'sunny-outline' },
  { value: 'dark', icon: 'moon-outline' },
] as const;

export function DisplayCurrencyRow() {
  const { t } = useTranslation();
  const showToast = useToast();
  const { displayCurrency } = useCurrentUser();
  const { mutate: updateProfile } = useUpdateProfile();
  const [isChoosing, setIsChoosing] = useState(false);

  function saveCurrency(currency: CurrencyCode) {
    updateProfile(
      { displayCurrency: currency },
      { onError: (error) => showToast({ kind: 'error', message: getErrorMessage(error) }) },
    );
  }

  return (
    <>
      <ListRow
        leading={<CurrencyFlag currency={displayCurrency} />}
        title={t('profile.displayCurrency')}
        subtitle={getCurrencyName(displayCurrency)}
        onPress={() => setIsChoosing(true)}
      />
      <CurrencyPicker
        title={t('profile.displayCurrency')}
        visible={isChoosing}
        value={displayCurrency}
        onSelect={saveCurrency}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}

export function AppearanceRow() {
  const { t } = useTranslation();
  const { preference, setPreference } = useAppearance();
  const [isChoosing, setIsChoosing] = useState(false);

  return (
    <>
      <ListRow
        leading={<IconTile icon="contrast-outline" tone="violet" />}
        title={t('profile.appearance.title')}
        subtitle={t(`profile.appearance.${preference}`)}
        onPress={() => setIsChoosing(true)}
      />
      <OptionSheet
        title={t('profile.appearance.title')}
        visible={isChoosing}
        options={APPEARANCES.map(({ value, icon }) => ({
          value,
          title: t(`profile.appearance.${value}`),
          leading: <IconTile icon={icon} />,
        }))}
        value={preference}
        onSelect={setPreference}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}

export function TimeZoneRow() {
  const { t } = useTranslation();
  const { timeZone } = useCurrentUser();
  // "America/Sao_Paulo" is shown as "Sao Paulo".
  const city = timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');

  return (
    <ListRow
      leading={<IconTile icon="globe-outline" tone="violet" />}
      title={t('profile.timeZone')}
      subtitle={t('profile.timeZoneValue', { city })}
    />
  );
}
