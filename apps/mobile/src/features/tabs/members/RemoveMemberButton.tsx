import type { Member, Tab } from '@/api';
import { useTranslation } from '@/i18n';

import { ConfirmedAction } from '../ConfirmedAction';
import { useRemoveMember } from '../queries';

export function RemoveMemberButton({ tab, member }: { tab: Tab; member: Member }) {
  const { t } = useTranslation();
  const removal = useRemoveMember(tab.id);
  const { name } = member;

  return (
    <ConfirmedAction
      button={{
        label: t('tabs.members.remove'),
        accessibilityLabel: t('tabs.members.removeNamed', { name }),
        variant: 'secondary',
        size: 'compact',
      }}
      title={t('tabs.members.removeTitle', { name })}
      message={t('tabs.members.removeMessage')}
      mutation={removal}
      onConfirm={(closeSheet) => removal.mutate(member.id, { onSuccess: closeSheet })}
    />
  );
}
