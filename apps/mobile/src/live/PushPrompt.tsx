import { useTranslation } from '@/i18n';
import { Banner } from '@/ui';

import { usePushPermission } from './usePushPermission';

/** Offers notifications to a user who has not been asked. Place it where their value is clear. */
export function PushPrompt({ title }: { title?: string }) {
  const { t } = useTranslation();
  const { permission, requestPermission } = usePushPermission();

  if (permission !== 'undetermined') return null;
  return (
    <Banner
      tone="brand"
      icon="notifications-outline"
      title={title ?? t('push.promptTitle')}
      action={{ label: t('push.promptAction'), onPress: requestPermission }}
    />
  );
}
