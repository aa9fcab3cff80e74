import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { useTranslation } from '@/i18n';
import { MoneyGate } from '@/session';
import { goBack } from '@/ui';

import { listCurrentMembers } from '../memberNames';
import { useAddMembers } from '../queries';
import { TabGate } from '../TabGate';
import { PeoplePicker } from './PeoplePicker';

export function AddMembersScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const [contactIds, setContactIds] = useState<string[]>([]);
  const addition = useAddMembers(id);
  const title = t('tabs.members.add');

  return (
    <MoneyGate title={title}>
      <TabGate tabId={id} title={title}>
        {(tab) => (
          <PeoplePicker
            title={title}
            contactIds={contactIds}
            onChange={setContactIds}
            memberUserIds={listCurrentMembers(tab).map((member) => member.userId)}
            error={addition.error}
            submit={{
              label: t('tabs.members.addSubmit', { count: contactIds.length }),
              disabled: contactIds.length === 0,
              loading: addition.isPending,
              onPress: () => addition.mutate(contactIds, { onSuccess: goBack }),
            }}
          />
        )}
      </TabGate>
    </MoneyGate>
  );
}
