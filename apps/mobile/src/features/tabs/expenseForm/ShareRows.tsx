import { View } from 'react-native';

import { getCurrencySymbol, useTranslation, type CurrencyCode } from '@/i18n';
import {
  Avatar,
  createStyles,
  Icon,
  IconButton,
  Input,
  ListRow,
  MIN_TOUCH_SIZE,
  playHaptic,
  radius,
  spacing,
  Text,
  Touchable,
  useIsLargeText,
} from '@/ui';

import { parseShareAmount, type ShareValues } from './expenseValues';

const MAX_WEIGHT = 99;
const MAX_AMOUNT_TEXT_LENGTH = 12;

interface ShareRowProps {
  name: string;
  /** The name, or "You". */
  label: string;
  currency: CurrencyCode;
  share: ShareValues;
  /** The member's share in the tab's currency, from the server. */
  previewText?: string;
  isOutdated: boolean;
  onChange: (changes: Partial<ShareValues>) => void;
}

export function EqualShareRow({
  name,
  label,
  share,
  previewText,
  isOutdated,
  onChange,
}: ShareRowProps) {
  const styles = useStyles();
  const isIncluded = share.weight > 0;

  return (
    <Touchable
      feedback="tint"
      accessibilityRole="checkbox"
      aria-checked={isIncluded}
      onPress={() => {
        void playHaptic('selection');
        onChange({ weight: isIncluded ? 0 : 1 });
      }}
    >
      <ListRow
        title={label}
        titleColor={isIncluded ? 'textPrimary' : 'textMuted'}
        leading={<Avatar name={name} />}
        trailing={
          <View style={styles.controls}>
            {isIncluded && !!previewText && (
              <Text weight="semibold" color={isOutdated ? 'textMuted' : 'textPrimary'}>
                {previewText}
              </Text>
            )}
            <Icon
              name={isIncluded ? 'checkmark-circle' : 'ellipse-outline'}
              size={24}
              color={isIncluded ? 'brandText' : 'textMuted'}
            />
          </View>
        }
      />
    </Touchable>
  );
}

export function WeightedShareRow({ name, label, share, previewText, onChange }: ShareRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { weight } = share;

  return (
    <ListRow
      title={label}
      narrowTitle
      titleColor={weight > 0 ? 'textPrimary' : 'textMuted'}
      subtitle={previewText}
      leading={<Avatar name={name} />}
      trailing={
        <View style={styles.stepper}>
          <IconButton
            icon="remove"
            accessibilityLabel={t('tabs.form.fewerShares', { name })}
            disabled={weight === 0}
            onPress={() => onChange({ weight: weight - 1 })}
          />
          <Text
            weight="semibold"
            align="center"
            accessibilityLabel={t('tabs.entry.shareCount', { count: weight })}
            style={styles.weight}
          >
            {weight}
          </Text>
          <IconButton
            icon="add"
            accessibilityLabel={t('tabs.form.moreShares', { name })}
            disabled={weight >= MAX_WEIGHT}
            onPress={() => onChange({ weight: weight + 1 })}
          />
        </View>
      }
    />
  );
}

export function ExactShareRow({
  name,
  label,
  currency,
  share,
  previewText,
  onChange,
}: ShareRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const isValid = parseShareAmount(share.amountText, currency) !== null;

  return (
    <ListRow
      title={label}
      narrowTitle
      subtitle={isValid ? previewText : t('tabs.form.invalidAmount')}
      subtitleColor={isValid ? undefined : 'negative'}
      leading={<Avatar name={name} />}
      trailing={
        <View style={styles.amountBox}>
          <Text color="textMuted" aria-hidden>
            {getCurrencySymbol(currency)}
          </Text>
          <Input
            accessibilityLabel={t('tabs.form.shareOf', { name })}
            value={share.amountText}
            onChangeText={(amountText) => onChange({ amountText })}
            placeholder="0"
            inputMode="decimal"
            maxLength={MAX_AMOUNT_TEXT_LENGTH}
            selectTextOnFocus
            style={[styles.amountInput, isLargeText && styles.wideAmountInput]}
          />
        </View>
      }
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.fill,
  },
  weight: { minWidth: spacing.xl },
  amountBox: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.tile,
    backgroundColor: colors.fill,
  },
  amountInput: { width: 76, minHeight: MIN_TOUCH_SIZE, textAlign: 'right', fontWeight: '600' },
  wideAmountInput: { width: 152 },
}));
