import { useIsFocused, useScrollToTop } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { QueryState } from '@/api';
import {
  createStyles,
  radius,
  Skeleton,
  SkeletonList,
  spacing,
  useListContentStyle,
  usePullToRefresh,
} from '@/ui';

import { HomeHeader } from './HomeHeader';
import { HomeSections } from './HomeSections';
import { useHome } from './queries';
import { useHiddenBalances } from './useHiddenBalances';
import { VerificationCard } from './VerificationCard';

export function HomeScreen() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const contentStyle = useListContentStyle();
  const scrollViewRef = useRef<ScrollView>(null);
  const homeQuery = useHome();
  const refreshControl = usePullToRefresh(homeQuery.refetch, 'onBrand');
  const { isHidden, toggleHidden } = useHiddenBalances();
  useScrollToTop(scrollViewRef);

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {isFocused && <StatusBar style="dark" />}
      <View style={styles.backdrop} />
      <ScrollView
        ref={scrollViewRef}
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      >
        <HomeHeader
          total={homeQuery.data?.total ?? null}
          isLoading={homeQuery.isPending && !homeQuery.isPaused}
          isHidden={isHidden}
          onToggleHidden={toggleHidden}
        />
        <View style={[styles.sections, contentStyle]}>
          <VerificationCard />
          <QueryState query={homeQuery} skeleton={<HomeSkeleton />}>
            {(home) => <HomeSections home={home} isHidden={isHidden} />}
          </QueryState>
        </View>
      </ScrollView>
    </View>
  );
}

function HomeSkeleton() {
  const styles = useStyles();

  return (
    <>
      <View style={styles.cardSkeletons}>
        <Skeleton width="48.5%" height={124} radius={radius.card} color="card" />
        <Skeleton width="48.5%" height={124} radius={radius.card} color="card" />
      </View>
      <SkeletonList />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
  // Shows behind the status bar, and above the header while the user pulls to refresh.
  backdrop: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: '50%',
    backgroundColor: colors.brand,
  },
  content: { flexGrow: 1, backgroundColor: colors.canvas },
  sections: { gap: spacing.xxl, paddingTop: spacing.xxl },
  cardSkeletons: { flexDirection: 'row', justifyContent: 'space-between' },
}));
