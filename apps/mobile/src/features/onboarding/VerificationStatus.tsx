import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import type { Submission, Verification } from '@/api';
import { useTranslation } from '@/i18n';
import { PushPrompt } from '@/live';
import { Button, goBack, Screen, spacing, StatusMark, Text, useAnnouncement } from '@/ui';

const MARKS = { pending: 'pending', verified: 'success', rejected: 'failed' } as const;

interface VerificationStatusProps {
  status: Exclude<Verification['status'], 'none'>;
  submission: Submission | null;
  onResubmit: () => void;
}

export function VerificationStatus({ status, submission, onResubmit }: VerificationStatusProps) {
  const { t } = useTranslation();
  const state = submission?.state === 'in_review' ? 'inReview' : status;
  const title = t(`onboarding.status.${state}.title`);
  const message = submission?.rejectionReason || t(`onboarding.status.${state}.message`);
  useAnnouncement(`${title}. ${message}`);

  const footer = (
    <>
      {status === 'verified' && (
        <Button label={t('funding.deposit.title')} onPress={() => router.replace('/add-funds')} />
      )}
      {status === 'rejected' && <Button label={t('onboarding.resubmit')} onPress={onResubmit} />}
      <Button
        label={status === 'rejected' ? t('onboarding.start.later') : t('common.done')}
        variant={status === 'pending' ? 'primary' : 'plain'}
        onPress={goBack}
      />
    </>
  );

  return (
    <Screen leading="none" footer={footer}>
      <View style={styles.summary} testID={`verification-${status}`}>
        <StatusMark key={status} status={MARKS[status]} />
        <Text variant="title1" align="center" accessibilityRole="header" style={styles.title}>
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      {state === 'inReview' && <PushPrompt title={t('onboarding.pushPrompt')} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  title: { marginTop: spacing.lg },
});
