import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { useTranslation } from '@/i18n';
import { Button, ButtonRow, Introduction, Screen } from '@/ui';

import { CameraStep } from './CameraStep';
import { PhotoFrame } from './PhotoFrame';
import type { PhotoName } from './queries';
import { StepProgress } from './StepProgress';

interface PhotoStepProps {
  name: PhotoName;
  uri: string | null;
  onChange: (uri: string | null) => void;
  onContinue: () => void;
}

/** Shows the camera until there is a photo, and then the photo. */
export function PhotoStep({ name, uri, onChange, onContinue }: PhotoStepProps) {
  const { t } = useTranslation();

  if (uri === null) return <CameraStep name={name} onCapture={onChange} />;
  return (
    <Screen
      title={t('onboarding.title')}
      footer={
        <ButtonRow>
          <Button
            label={t('onboarding.photo.retake')}
            variant="secondary"
            onPress={() => onChange(null)}
          />
          <Button label={t('onboarding.photo.use')} onPress={onContinue} />
        </ButtonRow>
      }
    >
      <StepProgress step={name} />
      <Introduction
        title={t('onboarding.photo.checkTitle')}
        message={t(`onboarding.${name}.check`)}
      />
      <PhotoFrame>
        <Image
          source={{ uri }}
          accessibilityLabel={t(`onboarding.${name}.name`)}
          contentFit="contain"
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      </PhotoFrame>
    </Screen>
  );
}
