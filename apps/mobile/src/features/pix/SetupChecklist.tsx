import { View } from 'react-native';

import type { PixSetup } from '@/api';
import { useTranslation } from '@/i18n';
import {
  Badge,
  createStyles,
  CurrencyFlag,
  Group,
  Icon,
  IconTile,
  Introduction,
  radius,
  Section,
  spacing,
  Text,
  type IconName,
  type Tone,
} from '@/ui';

import { SETUP_STEPS, type SetupStep } from './setupSteps';

type StepState = PixSetup[SetupStep];

const STEP_ICONS: Record<SetupStep, IconName> = {
  identity: 'person-outline',
  paymentSetup: 'document-text-outline',
  funds: 'wallet-outline',
};

const STATE_APPEARANCES: Record<StepState, { tone: Tone; icon?: IconName }> = {
  locked: { tone: 'neutral', icon: 'lock-closed-outline' },
  required: { tone: 'brand' },
  in_review: { tone: 'warning', icon: 'time-outline' },
  rejected: { tone: 'negative', icon: 'alert' },
  complete: { tone: 'positive', icon: 'checkmark' },
};

export function SetupChecklist({ setup }: { setup: PixSetup }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const completeCount = SETUP_STEPS.filter((step) => setup[step] === 'complete').length;

  return (
    <>
      <View style={styles.introduction}>
        <View style={styles.flags} aria-hidden>
          <CurrencyFlag currency="USD" size={36} />
          <Icon name="arrow-forward" size={20} color="textSecondary" />
          <CurrencyFlag currency="BRL" size={36} />
        </View>
        <Introduction title={t('pix.setup.heading')} message={t('pix.setup.message')} />
      </View>
      <Section title={t('pix.setup.progress', { count: completeCount })}>
        <Group>
          {SETUP_STEPS.map((step, index) => (
            <StepRow key={step} step={step} number={index + 1} state={setup[step]} />
          ))}
        </Group>
      </Section>
    </>
  );
}

function StepRow({ step, number, state }: { step: SetupStep; number: number; state: StepState }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tone, icon = STEP_ICONS[step] } = STATE_APPEARANCES[state];
  const title = t(`pix.setup.${step}.title`);
  const message = t(`pix.setup.${step}.message`);
  const stateLabel = t(`pix.setup.states.${state}`);

  return (
    <View
      accessible
      accessibilityLabel={t('pix.setup.stepLabel', { number, title, state: stateLabel, message })}
      style={styles.step}
    >
      <IconTile icon={icon} tone={tone} />
      <View style={styles.stepTexts}>
        <View style={styles.stepHeading}>
          <Text weight="medium" color={state === 'locked' ? 'textMuted' : 'textPrimary'}>
            {title}
          </Text>
          <Badge label={stateLabel} tone={tone} />
        </View>
        <Text variant="footnote" color="textSecondary">
          {message}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  introduction: { gap: spacing.sm },
  flags: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.xs,
    padding: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  stepTexts: { flex: 1, gap: spacing.xs },
  stepHeading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
}));
