import type { BottomTabBarProps } from 'expo-router/js-tabs';

import { useHome } from '@/features/home';
import { useTranslation } from '@/i18n';
import { TabBar, type TabBarItem } from '@/ui';

import { AppActionMenu } from './AppActionMenu';

export const TAB_ROUTES = [
  { name: 'index', labelKey: 'home', icon: 'home' },
  { name: 'assistant', labelKey: 'assistant', icon: 'chatbubble-ellipses' },
  { name: 'tabs', labelKey: 'tabs', icon: 'people' },
  { name: 'activity', labelKey: 'activity', icon: 'receipt' },
] as const;

export function AppTabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const count = useHome().data?.incomingRequestCount ?? 0;
  const requestBadge = { count, accessibilityLabel: t('navigation.openRequests', { count }) };

  const items = TAB_ROUTES.map(({ name, labelKey, icon }): TabBarItem => {
    const index = state.routes.findIndex((route) => route.name === name);
    return {
      label: t(`navigation.${labelKey}`),
      icon: `${icon}-outline`,
      selectedIcon: icon,
      selected: index === state.index,
      badge: name === 'activity' && count > 0 ? requestBadge : undefined,
      onPress: () => {
        // `useScrollToTop` listens for this event on the selected tab.
        navigation.emit({
          type: 'tabPress',
          target: state.routes[index]?.key,
          canPreventDefault: true,
        });
        navigation.navigate(name);
      },
    };
  });

  return <TabBar items={items} accessory={<AppActionMenu />} />;
}
