import { useTranslation } from '@/i18n';

import { EmptyView } from './EmptyView';
import type { IconName } from './Icon';
import { useAnnouncement } from './useAnnouncement';

type ErrorViewProps = {
  title?: string;
  message?: string;
  icon?: IconName;
  onRetry: () => void;
  retrying?: boolean;
};

export function ErrorView({
  title,
  message,
  icon = 'alert-circle-outline',
  onRetry,
  retrying,
}: ErrorViewProps) {
  const { t } = useTranslation();
  const resolvedTitle = title ?? t('common.loadFailedTitle');
  useAnnouncement(resolvedTitle);

  return (
    <EmptyView
      icon={icon}
      tone="negative"
      title={resolvedTitle}
      message={message ?? t('common.loadFailedMessage')}
      action={{
        label: t('common.retry'),
        icon: 'refresh',
        variant: 'secondary',
        loading: retrying,
        onPress: onRetry,
      }}
    />
  );
}
