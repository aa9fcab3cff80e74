import { router } from 'expo-router';

import type { Tab } from '@/api';
import { useTranslation } from '@/i18n';
import { Section, useToast } from '@/ui';

import { ConfirmedAction } from '../ConfirmedAction';
import { useRemoveMember } from '../queries';

export function LeaveButton({ tab }: { tab: Tab }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const removal = useRemoveMember(tab.id);
  const isSettled = tab.netMinor === 0;

  function returnToTabs() {
    showToast({ message: t('tabs.members.left', { name: tab.name }) });
    router.dismissTo('/tabs');
  }

  return (
    <Section footnote={isSettled ? undefined : t('tabs.members.leaveBlocked')}>
      <ConfirmedAction
        button={{ label: t('tabs.members.leave'), variant: 'destructive', disabled: !isSettled }}
        title={t('tabs.members.leaveTitle')}
        message={t('tabs.members.leaveMessage')}
        mutation={removal}
        onConfirm={() => removal.mutate(tab.ownMemberId, { onSuccess: returnToTabs })}
      />
    </Section>
  );
}
