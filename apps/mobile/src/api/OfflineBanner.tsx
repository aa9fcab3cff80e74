import { formatRecentTime, useTranslation } from '@/i18n';
import { Banner } from '@/ui';

import { useConnectivity } from './connectivity';

interface OfflineBannerProps {
  query: { dataUpdatedAt: number; isRefetchError: boolean; refetch: () => unknown };
}

/** Marks cached data "as of" its last update while offline, or after a refresh has failed. */
export function OfflineBanner({ query }: OfflineBannerProps) {
  const { t } = useTranslation();
  const connectivity = useConnectivity();
  const isOnline = connectivity === 'online';

  if (query.dataUpdatedAt === 0 || (isOnline && !query.isRefetchError)) return null;
  return (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      title={isOnline ? t('api.refreshFailed') : t(`api.${connectivity}`)}
      message={t('api.asOf', { time: formatRecentTime(query.dataUpdatedAt) })}
      action={isOnline ? { label: t('common.retry'), onPress: () => query.refetch() } : undefined}
    />
  );
}
