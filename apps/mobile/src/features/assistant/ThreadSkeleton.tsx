import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/i18n';
import { radius, Skeleton, spacing } from '@/ui';

export function ThreadSkeleton() {
  const { t } = useTranslation();

  return (
    <View accessible accessibilityLabel={t('common.loading')} style={styles.skeleton}>
      <View style={styles.bubble}>
        <Skeleton width={180} height={42} radius={radius.card} />
      </View>
      <Skeleton width="80%" height={16} />
      <Skeleton width="55%" height={16} />
      <Skeleton width="100%" height={140} radius={radius.card} />
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
  bubble: { alignItems: 'flex-end', marginBottom: spacing.xs },
});
