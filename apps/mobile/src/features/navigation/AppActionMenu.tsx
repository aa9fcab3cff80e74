import { router } from 'expo-router';

import { useTranslation } from '@/i18n';
import { useMoneyLock } from '@/session';
import { ActionMenu } from '@/ui';

const ACTIONS = [
  { key: 'send', href: '/send', icon: 'arrow-up', tone: 'blue' },
  { key: 'request', href: '/request', icon: 'arrow-down', tone: 'positive' },
  { key: 'exchange', href: '/exchange', icon: 'swap-horizontal', tone: 'violet' },
  { key: 'addExpense', href: '/add-expense', icon: 'people-outline', tone: 'pink' },
  { key: 'recurring', href: '/recurring', icon: 'repeat', tone: 'warning' },
  { key: 'pix', href: '/pix', icon: 'qr-code-outline', tone: 'teal' },
] as const;

export function AppActionMenu() {
  const { t } = useTranslation();
  const lock = useMoneyLock();

  return (
    <ActionMenu
      featuredItem={{
        title: t('navigation.actions.assistant.title'),
        subtitle: t('navigation.actions.assistant.subtitle'),
        onPress: () => router.navigate('/assistant'),
      }}
      notice={lock ? `${lock.title}. ${lock.message}` : undefined}
      items={ACTIONS.map(({ key, href, icon, tone }) => ({
        title: t(`navigation.actions.${key}.title`),
        subtitle: t(`navigation.actions.${key}.subtitle`),
        icon,
        tone,
        // Recurring opens a list, which stays readable while money actions are locked.
        disabled: lock !== null && key !== 'recurring',
        onPress: () => router.push(href),
      }))}
    />
  );
}
