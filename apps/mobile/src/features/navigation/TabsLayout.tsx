import { Tabs } from 'expo-router/js-tabs';

import { HasTabBarContext } from '@/ui';

import { AppTabBar, TAB_ROUTES } from './AppTabBar';

export function TabsLayout() {
  return (
    <HasTabBarContext value>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <AppTabBar {...props} />}>
        {TAB_ROUTES.map(({ name }) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </HasTabBarContext>
  );
}
