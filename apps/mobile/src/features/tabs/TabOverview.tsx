import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import type { Tab } from '@/api';
import { formatMoney, useTranslation } from '@/i18n';
import { useMoneyLock } from '@/session';
import { Button, ButtonRow, Card, Group, Section, spacing, Text } from '@/ui';

import { listCurrentMembers } from './memberNames';
import { AddPeopleRow } from './members/AddPeopleRow';
import { MemberRow } from './members/MemberRow';
import { LargeNet } from './Net';

const VISIBLE_MEMBER_COUNT = 4;

/** The user's net, the tab's two actions and the first members' nets. */
export function TabOverview({ tab }: { tab: Tab }) {
  const { t } = useTranslation();
  const isLocked = useMoneyLock() !== null;
  const members = listCurrentMembers(tab);
  const seeAll = {
    label: t('common.seeAll'),
    onPress: () => router.push(`/tabs/${tab.id}/members`),
  };

  return (
    <>
      <View style={styles.summary}>
        <Card>
          <LargeNet netMinor={tab.netMinor} currency={tab.currency} />
          <Text variant="footnote" color="textMuted">
            {t('tabs.detail.totalSpent', { amount: formatMoney(tab.spentMinor, tab.currency) })}
          </Text>
        </Card>
        <ButtonRow>
          <Button
            label={t('tabs.addExpense')}
            size="compact"
            disabled={isLocked}
            onPress={() => router.push(`/add-expense?tabId=${tab.id}`)}
          />
          <Button
            label={t('tabs.settleUp')}
            size="compact"
            variant="secondary"
            disabled={isLocked}
            onPress={() => router.push(`/tabs/${tab.id}/settle`)}
          />
        </ButtonRow>
      </View>
      <Section
        title={t('tabs.detail.balances')}
        action={members.length > VISIBLE_MEMBER_COUNT ? seeAll : undefined}
      >
        <Group>
          {members.slice(0, VISIBLE_MEMBER_COUNT).map((member) => (
            <MemberRow key={member.id} tab={tab} member={member} />
          ))}
          {members.length === 1 && <AddPeopleRow tabId={tab.id} />}
        </Group>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
});
