import { router } from 'expo-router';
import { useEffect, useState } from 'react';

import { useTranslation } from '@/i18n';
import { useCameraPermission } from '@/services';
import { EmptyView, Screen } from '@/ui';

import { CameraDeniedView } from './CameraDeniedView';
import { ManualOptions } from './ManualOptions';
import { PixGate } from './PixGate';
import { Scanner } from './Scanner';

export function ScanScreen() {
  const { t } = useTranslation();

  return (
    <PixGate title={t('pix.scan.title')}>
      <ScannerOrFallback />
    </PixGate>
  );
}

function ScannerOrFallback() {
  const { t } = useTranslation();
  const { permission, requestPermission } = useCameraPermission();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);

  useEffect(() => {
    if (permission === 'undetermined') requestPermission();
  }, [permission, requestPermission]);

  if (permission !== 'denied' && !hasCameraFailed) {
    return (
      <Scanner
        hasPermission={permission === 'granted'}
        onCameraError={() => setHasCameraFailed(true)}
      />
    );
  }
  return (
    <Screen title={t('pix.scan.title')}>
      {permission === 'denied' ? (
        <CameraDeniedView />
      ) : (
        <EmptyView
          icon="camera-outline"
          tone="warning"
          title={t('pix.scan.unavailableTitle')}
          message={t('pix.scan.unavailableMessage')}
          action={{
            label: t('common.retry'),
            variant: 'secondary',
            onPress: () => setHasCameraFailed(false),
          }}
        />
      )}
      <ManualOptions onSelect={(href) => router.replace(href)} />
    </Screen>
  );
}
