import { router, useLocalSearchParams } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { QueryState, type TransactionDetail } from '@/api';
import { useTranslation } from '@/i18n';
import {
  Badge,
  Banner,
  DetailSummary,
  Group,
  IconButton,
  IconTile,
  ListRow,
  radius,
  Screen,
  Skeleton,
  SkeletonList,
  spacing,
} from '@/ui';

import { STATUS_APPEARANCES } from './appearances';
import {
  formatReceipt,
  getAmountFacts,
  getDisplayedAmounts,
  getRecordFacts,
  hasMovedNoMoney,
} from './describeTransaction';
import { FactGroup } from './FactGroup';
import { useTransaction } from './queries';
import { TransactionActions } from './TransactionActions';
import { TransactionIcon } from './TransactionIcon';
import { useShareReceipt } from './useShareReceipt';

const ICON_SIZE = 64;

const REFERENCE_LINKS = {
  request: { path: '/requests', icon: 'arrow-down' },
  tab: { path: '/tabs', icon: 'people-outline' },
  recurring: { path: '/recurring', icon: 'repeat' },
  transaction: { path: '/transactions', icon: 'receipt-outline' },
} as const;

export function TransactionScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const shareReceipt = useShareReceipt();
  const query = useTransaction(id);
  const transaction = query.data;
  // A type's name, such as "Sent", claims that the money moved.
  const isCompleted = transaction?.status === 'completed';

  return (
    <Screen
      title={t(isCompleted ? `activity.types.${transaction.type}` : 'activity.detail.title')}
      onRefresh={query.refetch}
      action={
        transaction && (
          <IconButton
            icon="share-outline"
            accessibilityLabel={t('activity.detail.share')}
            onPress={() => shareReceipt(formatReceipt(transaction))}
          />
        )
      }
    >
      <QueryState query={query} skeleton={<DetailSkeleton />}>
        {(data) => <TransactionDetails transaction={data} />}
      </QueryState>
    </Screen>
  );
}

function TransactionDetails({ transaction }: { transaction: TransactionDetail }) {
  const { t } = useTranslation();
  const { id, type, status, title, failureReason, referenceType, referenceId } = transaction;

  return (
    <>
      <DetailSummary
        icon={<TransactionIcon transaction={transaction} size={ICON_SIZE} />}
        amount={{
          ...getDisplayedAmounts(transaction).primary,
          signed: true,
          struck: hasMovedNoMoney(transaction),
        }}
        title={title}
        badge={<Badge label={t(`activity.statuses.${status}`)} {...STATUS_APPEARANCES[status]} />}
      />
      {status === 'failed' && (
        <Banner
          tone="negative"
          title={t('activity.detail.failedTitle')}
          message={failureReason || t('activity.detail.failedMessage')}
        />
      )}
      {status === 'pending' && (
        <Banner icon="time-outline" message={t('activity.detail.pendingMessage')} />
      )}
      <TransactionActions transaction={transaction} />
      <FactGroup facts={getAmountFacts(transaction)} />
      <FactGroup facts={getRecordFacts(transaction)} />
      <Group>
        {type === 'pix' && (
          <ListRow
            title={t('activity.detail.pixReceipt')}
            leading={<IconTile icon="receipt-outline" />}
            onPress={() => router.push(`/pix/receipt/${id}`)}
          />
        )}
        {!!referenceType && (
          <ListRow
            title={t(`activity.detail.links.${referenceType}`)}
            leading={<IconTile icon={REFERENCE_LINKS[referenceType].icon} />}
            onPress={() => router.push(`${REFERENCE_LINKS[referenceType].path}/${referenceId}`)}
          />
        )}
      </Group>
    </>
  );
}

function DetailSkeleton() {
  return (
    <>
      <View style={styles.skeleton}>
        <Skeleton width={ICON_SIZE} height={ICON_SIZE} radius={radius.pill} />
        <Skeleton width={180} height={44} radius={radius.tile} />
        <Skeleton width={110} />
      </View>
      <SkeletonList rowCount={3} />
    </>
  );
}

const styles = StyleSheet.create({
  skeleton: { alignItems: 'center', gap: spacing.md },
});
