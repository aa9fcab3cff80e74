import { View } from 'react-native';

import { useTranslation } from '@/i18n';
import { createStyles, radius, spacing } from '@/ui';

const STEPS = ['details', 'idPhoto', 'selfie', 'summary'] as const;

export function StepProgress({ step }: { step: (typeof STEPS)[number] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const stepIndex = STEPS.indexOf(step);

  return (
    <View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel={t('onboarding.progress', { step: stepIndex + 1, total: STEPS.length })}
      style={styles.track}
    >
      {STEPS.map((name, index) => (
        <View key={name} style={[styles.segment, index <= stepIndex && styles.reached]} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: 4, borderRadius: radius.pill, backgroundColor: colors.border },
  reached: { backgroundColor: colors.brandText },
}));
