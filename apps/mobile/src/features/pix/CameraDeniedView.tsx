import { useTranslation } from '@/i18n';
import { useServices } from '@/services';
import { EmptyView } from '@/ui';

export function CameraDeniedView() {
  const { t } = useTranslation();
  const { systemService } = useServices();

  return (
    <EmptyView
      icon="camera-outline"
      tone="warning"
      title={t('pix.scan.deniedTitle')}
      message={t('pix.scan.deniedMessage')}
      action={{
        label: t('pix.scan.openSettings'),
        variant: 'secondary',
        onPress: () => void systemService.openSettings(),
      }}
    />
  );
}
