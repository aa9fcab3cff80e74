import { router } from 'expo-router';
import { ActivityIndicator } from 'react-native';

import { getErrorMessage, type PixPayee, type RecentPixPayee } from '@/api';
import { formatRelativeDay, useTranslation } from '@/i18n';
import { useMoneyLock } from '@/session';
import { Avatar, Group, ListRow, Section, Text, useTheme, useToast } from '@/ui';

import { getPaymentHref } from './links';
import { useParsePix } from './queries';

export function RecentPayees({ payees }: { payees: RecentPixPayee[] }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const showToast = useToast();
  const isLocked = useMoneyLock() !== null;
  const { mutate, isPending, variables } = useParsePix();
  const loadingKey = isPending ? variables.body?.pixKey : undefined;

  // The key is looked up again, because it may have moved to another account since.
  function payAgain({ pixKey, keyType }: PixPayee) {
    mutate(
      { body: { pixKey, keyType } },
      {
        onSuccess: ({ id }) => router.push(getPaymentHref(id)),
        onError: (error) => showToast({ kind: 'error', message: getErrorMessage(error) }),
      },
    );
  }

  return (
    <Section title={t('pix.recentPayees')}>
      {payees.length === 0 ? (
        <Text variant="subhead" color="textSecondary">
          {t('pix.noRecentPayees')}
        </Text>
      ) : (
        <Group>
          {payees.map(({ payee, lastPaidAt }) => (
            <ListRow
              key={payee.pixKey}
              title={payee.payeeName}
              subtitle={`${payee.maskedKey} · ${formatRelativeDay(lastPaidAt)}`}
              leading={<Avatar name={payee.payeeName} />}
              trailing={
                payee.pixKey === loadingKey && <ActivityIndicator color={colors.textSecondary} />
              }
              disabled={isLocked || isPending}
              onPress={() => payAgain(payee)}
            />
          ))}
        </Group>
      )}
    </Section>
  );
}
