import { router } from 'expo-router';

import { useTranslation } from '@/i18n';
import { MoneyGate } from '@/session';

import { NewTabFlow } from './NewTabFlow';

export function NewTabScreen() {
  const { t } = useTranslation();

  return (
    <MoneyGate title={t('tabs.newTab')}>
      <NewTabFlow onCreated={(tabId) => router.replace(`/tabs/${tabId}`)} />
    </MoneyGate>
  );
}
