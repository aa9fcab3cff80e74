import { useState } from 'react';
import { useForm } from 'react-hook-form';

import type { Tab } from '@/api';
import { useTranslation } from '@/i18n';
import { useMoneyLock } from '@/session';
import { Group, ListRow, Sheet } from '@/ui';

import { useRenameTab } from '../queries';
import { SubmitButton } from '../SubmitButton';
import { TabNameField } from '../TabNameField';
import { TopicTile } from '../TopicTile';

export function RenameRow({ tab }: { tab: Tab }) {
  const { t } = useTranslation();
  const isLocked = useMoneyLock() !== null;
  const [isVisible, setIsVisible] = useState(false);
  const form = useForm({ values: { name: tab.name } });
  const renaming = useRenameTab(tab.id);
  const closeSheet = () => setIsVisible(false);
  const submit = form.handleSubmit(({ name }) => renaming.mutate(name, { onSuccess: closeSheet }));

  return (
    <>
      <Group>
        <ListRow
          label={t('tabs.members.tabName')}
          title={tab.name}
          leading={<TopicTile text={tab.name} fallbackIcon="people-outline" />}
          disabled={isLocked}
          onPress={() => setIsVisible(true)}
        />
      </Group>
      <Sheet
        title={t('tabs.members.rename')}
        visible={isVisible}
        onClose={closeSheet}
        onClosed={renaming.reset}
        footer={
          <SubmitButton
            label={t('common.save')}
            error={renaming.error}
            loading={renaming.isPending}
            onPress={submit}
          />
        }
      >
        <TabNameField control={form.control} onSubmitEditing={submit} />
      </Sheet>
    </>
  );
}
