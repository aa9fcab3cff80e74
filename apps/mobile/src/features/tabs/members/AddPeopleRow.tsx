import { router } from 'expo-router';

import { useTranslation } from '@/i18n';
import { useMoneyLock } from '@/session';
import { IconTile, ListRow } from '@/ui';

export function AddPeopleRow({ tabId }: { tabId: string }) {
  const { t } = useTranslation();
  const isLocked = useMoneyLock() !== null;

  return (
    <ListRow
      title={t('tabs.members.add')}
      subtitle={t('tabs.members.addHint')}
      leading={<IconTile icon="person-add-outline" tone="brand" />}
      disabled={isLocked}
      onPress={() => router.push(`/tabs/${tabId}/add-members`)}
    />
  );
}
