import { useLocalSearchParams } from 'expo-router';

import { OfflineBanner, type Tab } from '@/api';
import { useTranslation } from '@/i18n';
import { Group, Screen, Section } from '@/ui';

import { listCurrentMembers } from '../memberNames';
import { TabGate } from '../TabGate';
import { AddPeopleRow } from './AddPeopleRow';
import { LeaveButton } from './LeaveButton';
import { MemberRow } from './MemberRow';
import { RemoveMemberButton } from './RemoveMemberButton';
import { RenameRow } from './RenameRow';

export function MembersScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const title = t('tabs.members.open');

  return (
    <TabGate tabId={id} title={title}>
      {(tab, query) => (
        <Screen title={title} onRefresh={query.refetch}>
          <OfflineBanner query={query} />
          <RenameRow tab={tab} />
          <MemberSections tab={tab} />
          <LeaveButton tab={tab} />
        </Screen>
      )}
    </TabGate>
  );
}

function MemberSections({ tab }: { tab: Tab }) {
  const { t } = useTranslation();
  const members = listCurrentMembers(tab);
  const formerMembers = tab.members.filter((member) => member.hasLeft);
  const hasGuest = members.some((member) => member.userId === null);

  return (
    <>
      <Section
        title={t('tabs.members.title')}
        footnote={hasGuest ? t('tabs.members.guestFootnote') : undefined}
      >
        <Group>
          <AddPeopleRow tabId={tab.id} />
          {members.map((member) => {
            const isRemovable =
              member.canRemove && member.netMinor === 0 && member.id !== tab.ownMemberId;
            return (
              <MemberRow
                key={member.id}
                tab={tab}
                member={member}
                trailing={
                  isRemovable ? <RemoveMemberButton tab={tab} member={member} /> : undefined
                }
              />
            );
          })}
        </Group>
      </Section>
      {formerMembers.length > 0 && (
        <Section title={t('tabs.members.former')}>
          <Group>
            {formerMembers.map((member) => (
              <MemberRow key={member.id} tab={tab} member={member} />
            ))}
          </Group>
        </Section>
      )}
    </>
  );
}
