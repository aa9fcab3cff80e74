import { useMutation } from '@tanstack/react-query';
import { CameraView } from 'expo-camera';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/i18n';
import { useCameraPermission, useServices } from '@/services';
import {
  Banner,
  Button,
  createStyles,
  EmptyView,
  Introduction,
  playHaptic,
  radius,
  Screen,
} from '@/ui';

import { PhotoFrame } from './PhotoFrame';
import type { PhotoName } from './queries';
import { shrinkPhoto } from './shrinkPhoto';
import { StepProgress } from './StepProgress';

// The proportions of an ISO/IEC 7810 ID-1 card.
const ID_CARD_ASPECT_RATIO = 1.586;

interface CameraStepProps {
  name: PhotoName;
  onCapture: (uri: string) => void;
}

export function CameraStep({ name, onCapture }: CameraStepProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { systemService } = useServices();
  const isFocused = useIsFocused();
  const { permission, requestPermission } = useCameraPermission();
  const cameraRef = useRef<CameraView>(null);
  const [cameraState, setCameraState] = useState<'starting' | 'ready' | 'failed'>('starting');

  const isGranted = permission === 'granted';

  useEffect(() => {
    if (permission === 'undetermined') requestPermission();
  }, [permission, requestPermission]);

  const capture = useMutation({
    mutationFn: async (camera: CameraView) => {
      const original = await camera.takePictureAsync();
      try {
        return await shrinkPhoto(original.uri);
      } finally {
        void systemService.deleteFile(original.uri);
      }
    },
    onSuccess: (uri) => onCapture(uri),
    meta: { invalidate: false },
  });

  if (permission === 'denied' || cameraState === 'failed') {
    const problem = isGranted ? 'failed' : 'denied';
    return (
      <Screen title={t('onboarding.title')}>
        <StepProgress step={name} />
        <EmptyView
          icon="camera-outline"
          tone="warning"
          title={t(`onboarding.camera.${problem}.title`)}
          message={t(`onboarding.camera.${problem}.message`)}
          action={{
            label: t(`onboarding.camera.${problem}.action`),
            onPress: isGranted ? () => setCameraState('starting') : systemService.openSettings,
          }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('onboarding.title')}
      footer={
        <>
          {capture.isError && <Banner tone="negative" message={t('onboarding.photo.failed')} />}
          <Button
            label={t('onboarding.photo.take')}
            icon="camera"
            disabled={cameraState !== 'ready'}
            loading={capture.isPending}
            onPress={() => {
              void playHaptic('selection');
              if (cameraRef.current) capture.mutate(cameraRef.current);
            }}
          />
        </>
      }
    >
      <StepProgress step={name} />
      <Introduction
        title={t(`onboarding.${name}.title`)}
        message={t(`onboarding.${name}.message`)}
      />
      <PhotoFrame>
        {isGranted && isFocused && (
          <CameraView
            ref={cameraRef}
            facing={name === 'selfie' ? 'front' : 'back'}
            onCameraReady={() => setCameraState('ready')}
            onMountError={() => setCameraState('failed')}
            style={StyleSheet.absoluteFill}
          />
        )}
        <View style={[styles.guide, styles[name]]} />
      </PhotoFrame>
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  guide: {
    position: 'absolute',
    borderWidth: 3,
    borderColor: colors.onTabBar,
    // The spread dims everything outside the guide.
    boxShadow: `0 0 0 600px ${colors.scrim}`,
  },
  idPhoto: { width: '86%', aspectRatio: ID_CARD_ASPECT_RATIO, borderRadius: radius.group },
  selfie: { height: '72%', aspectRatio: 0.76, borderRadius: radius.pill },
}));
