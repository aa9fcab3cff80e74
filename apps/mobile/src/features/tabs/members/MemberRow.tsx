import type { ReactNode } from 'react';

import type { Member, Tab } from '@/api';
import { useTranslation } from '@/i18n';
import { Avatar, ListRow } from '@/ui';

import { getMemberLabel } from '../memberNames';
import { RowNet } from '../Net';

interface MemberRowProps {
  tab: Tab;
  member: Member;
  /** Replaces the member's net. */
  trailing?: ReactNode;
}

export function MemberRow({ tab, member, trailing }: MemberRowProps) {
  const { t } = useTranslation();
  const isOwn = member.id === tab.ownMemberId;

  return (
    <ListRow
      title={getMemberLabel(tab, member.id)}
      subtitle={member.userId === null && !member.hasLeft ? t('tabs.guest') : undefined}
      leading={<Avatar name={member.name} />}
      trailing={
        trailing ?? <RowNet netMinor={member.netMinor} currency={tab.currency} isOwn={isOwn} />
      }
    />
  );
}
