import { router } from 'expo-router';
import { View } from 'react-native';

import type { Money } from '@/api';
import { useTranslation } from '@/i18n';
import { useCurrentUser } from '@/session';
import {
  Amount,
  Avatar,
  createStyles,
  IconButton,
  MIN_TOUCH_SIZE,
  radius,
  SCREEN_MARGIN,
  Skeleton,
  spacing,
  Text,
  Touchable,
  typography,
} from '@/ui';

import { QuickActions } from './QuickActions';

const ACTIONS = [
  { key: 'addFunds', icon: 'add', href: '/add-funds' },
  { key: 'send', icon: 'arrow-up', href: '/send' },
  { key: 'request', icon: 'arrow-down', href: '/request' },
  { key: 'exchange', icon: 'swap-horizontal', href: '/exchange' },
  { key: 'pix', icon: 'qr-code-outline', href: '/pix' },
] as const;

function getDayPeriod(hour: number) {
  if (hour >= 5 && hour < 12) return 'morning';
  return hour >= 12 && hour < 18 ? 'afternoon' : 'evening';
}

type HomeHeaderProps = {
  /** Null when a rate is missing or the request failed. */
  total: Money | null;
  isLoading: boolean;
  isHidden: boolean;
  onToggleHidden: () => void;
};

export function HomeHeader({ total, isLoading, isHidden, onToggleHidden }: HomeHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const user = useCurrentUser();
  const name = user.name || `@${user.handle}`;

  return (
    <View style={styles.header}>
      <View style={styles.topRow}>
        <Touchable
          feedback="fade"
          accessibilityLabel={t('home.profile')}
          onPress={() => router.push('/profile')}
          style={styles.profile}
        >
          <Avatar name={name} size={MIN_TOUCH_SIZE} tone="onBrand" />
          <View style={styles.greeting}>
            <Text variant="footnote" color="onBrandSecondary">
              {t(`home.greeting.${getDayPeriod(new Date().getHours())}`)}
            </Text>
            <Text variant="headline" color="onBrand" numberOfLines={1}>
              {name}
            </Text>
          </View>
        </Touchable>
        <IconButton
          icon={isHidden ? 'eye-off-outline' : 'eye-outline'}
          variant="onBrand"
          accessibilityLabel={t(isHidden ? 'home.showBalances' : 'home.hideBalances')}
          onPress={onToggleHidden}
        />
      </View>
      <Touchable feedback="fade" accessibilityRole="summary" onPress={onToggleHidden}>
        <Text variant="subhead" weight="medium" color="onBrandSecondary">
          {t('home.total')}
        </Text>
        <View style={styles.total}>
          {total && (
            <Amount {...total} variant="display" color="onBrand" hidden={isHidden} testID="total" />
          )}
          {isLoading && (
            <Skeleton width={200} height={40} radius={radius.tile} color="brandControl" />
          )}
          {!total && !isLoading && (
            <Text variant="title2" color="onBrand">
              {t('home.totalUnavailable')}
            </Text>
          )}
        </View>
      </Touchable>
      <QuickActions
        surface="brand"
        actions={ACTIONS.map(({ key, ...action }) => ({
          ...action,
          label: t(`home.actions.${key}`),
        }))}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: {
    gap: spacing.xl,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
    paddingHorizontal: SCREEN_MARGIN,
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
    backgroundColor: colors.brand,
  },
  topRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  profile: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  greeting: { flexShrink: 1 },
  total: { minHeight: typography.display.lineHeight, justifyContent: 'center' },
}));
