import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/i18n';

import { Group } from './Group';
import { Skeleton } from './Skeleton';
import { radius, spacing } from './theme';

/** The loading state of a Group of ListRows. */
export function SkeletonList({ rowCount = 4 }: { rowCount?: number }) {
  const { t } = useTranslation();

  return (
    <Group accessible accessibilityRole="progressbar" accessibilityLabel={t('common.loading')}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={40} height={40} radius={radius.pill} />
          <View style={styles.texts}>
            <Skeleton width={index % 2 === 0 ? '70%' : '55%'} />
            <Skeleton width="40%" height={10} />
          </View>
          <Skeleton width={56} />
        </View>
      ))}
    </Group>
  );
}

const styles = StyleSheet.create({
  row: {
    height: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  texts: { flex: 1, gap: spacing.sm },
});
