import { Image } from 'expo-image';
import { View } from 'react-native';

import { ErrorBanner, toApiError } from '@/api';
import { formatDate, useTranslation } from '@/i18n';
import {
  Button,
  createStyles,
  DetailRow,
  Group,
  Introduction,
  radius,
  Screen,
  Section,
  spacing,
  Text,
  Touchable,
} from '@/ui';

import { useCountryName, useSubmitIdentity, type Identity, type PhotoName } from './queries';
import { StepProgress } from './StepProgress';

const PHOTO_NAMES = ['idPhoto', 'selfie'] as const;

interface SummaryStepProps {
  identity: Identity;
  onEditDetails: () => void;
  onRetake: (name: PhotoName) => void;
}

export function SummaryStep({ identity, onEditDetails, onRetake }: SummaryStepProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const countryName = useCountryName(identity.country);
  const { mutate: submit, isPending, isError, error } = useSubmitIdentity();
  const canRetry = isError && !toApiError(error).isRefusal;

  return (
    <Screen
      title={t('onboarding.title')}
      footer={
        <>
          <ErrorBanner error={error} />
          <Button
            label={canRetry ? t('common.retry') : t('onboarding.summary.submit')}
            loading={isPending}
            onPress={() => submit(identity)}
          />
        </>
      }
    >
      <StepProgress step="summary" />
      <Introduction
        title={t('onboarding.summary.title')}
        message={t('onboarding.summary.message')}
      />
      <Section
        size="small"
        title={t('onboarding.details.name')}
        action={isPending ? undefined : { label: t('common.edit'), onPress: onEditDetails }}
      >
        <Group>
          <DetailRow label={t('onboarding.details.legalName')} value={identity.legalName} />
          <DetailRow
            label={t('onboarding.details.dateOfBirth')}
            value={formatDate(identity.dateOfBirth)}
          />
          <DetailRow label={t('onboarding.summary.country')} value={countryName} />
        </Group>
      </Section>
      <View style={styles.photos}>
        {PHOTO_NAMES.map((name) => (
          <Touchable
            key={name}
            accessibilityLabel={t(`onboarding.${name}.retake`)}
            disabled={isPending}
            onPress={() => onRetake(name)}
            style={styles.photoCard}
          >
            <Image source={{ uri: identity[name] }} cachePolicy="none" style={styles.photo} />
            <View style={styles.caption}>
              <Text variant="subhead" weight="medium">
                {t(`onboarding.${name}.name`)}
              </Text>
              <Text variant="subhead" weight="semibold" color="brandText">
                {t('onboarding.photo.retake')}
              </Text>
            </View>
          </Touchable>
        ))}
      </View>
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  photos: { flexDirection: 'row', gap: spacing.md },
  photoCard: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.group,
    backgroundColor: colors.card,
  },
  photo: { aspectRatio: 1.25, backgroundColor: colors.fill },
  caption: { padding: spacing.md },
}));
