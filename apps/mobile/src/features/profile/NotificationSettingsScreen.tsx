import { getErrorMessage, QueryState, type NotificationSettings } from '@/api';
import { useTranslation } from '@/i18n';
import { PushPrompt, usePushPermission } from '@/live';
import { Banner, Group, IconTile, Screen, Section, SwitchRow, useToast } from '@/ui';

import { CATEGORY_TILES } from './notificationCategories';
import { useNotificationSettings, useUpdateNotificationSettings } from './queries';

type Category = keyof NotificationSettings;

const CATEGORIES: Category[] = ['payments', 'requests', 'tabs', 'recurring', 'savings', 'contacts'];

function CategoryRow({ category, isEnabled }: { category: Category; isEnabled: boolean }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const update = useUpdateNotificationSettings();
  const pendingValue = update.isPending ? update.variables[category] : undefined;

  return (
    <SwitchRow
      leading={<IconTile {...CATEGORY_TILES[category]} />}
      title={t(`profile.notifications.${category}.title`)}
      subtitle={t(`profile.notifications.${category}.subtitle`)}
      value={pendingValue ?? isEnabled}
      onValueChange={(value) =>
        update.mutate(
          { [category]: value },
          { onError: (error) => showToast({ kind: 'error', message: getErrorMessage(error) }) },
        )
      }
    />
  );
}

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const query = useNotificationSettings();
  const { permission, requestPermission } = usePushPermission();

  return (
    <Screen title={t('profile.links.notifications')}>
      <PushPrompt />
      {permission === 'denied' && (
        <Banner
          tone="warning"
          icon="notifications-off-outline"
          title={t('profile.notifications.deniedTitle')}
          message={t('profile.notifications.deniedMessage')}
          action={{ label: t('profile.notifications.openSettings'), onPress: requestPermission }}
        />
      )}
      <QueryState query={query}>
        {(settings) => (
          <Section footnote={t('profile.notifications.footnote')}>
            <Group>
              {CATEGORIES.map((category) => (
                <CategoryRow key={category} category={category} isEnabled={settings[category]} />
              ))}
            </Group>
          </Section>
        )}
      </QueryState>
    </Screen>
  );
}
