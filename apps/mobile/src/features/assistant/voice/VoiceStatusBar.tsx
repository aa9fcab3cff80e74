import { ActivityIndicator, View } from 'react-native';

import { useTranslation } from '@/i18n';
import { createStyles, Icon, IconButton, radius, spacing, Text, useTheme } from '@/ui';

import { RecordingMeter } from './RecordingMeter';
import type { VoiceInput } from './useVoiceInput';

/** Covers the text field during recording and transcription. */
export function VoiceStatusBar({ voice }: { voice: VoiceInput }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const isCancelling = voice.mode === 'cancelling';

  if (voice.status === 'transcribing') {
    return (
      <View accessible style={[styles.bar, styles.padded]}>
        <ActivityIndicator color={colors.textMuted} />
        <Text variant="subhead" color="textSecondary" numberOfLines={1}>
          {t('assistant.voice.transcribing')}
        </Text>
      </View>
    );
  }
  if (voice.mode === 'hands_free') {
    return (
      <View style={styles.bar}>
        <IconButton
          icon="close"
          variant="filled"
          accessibilityLabel={t('assistant.voice.cancel')}
          onPress={voice.cancelRecording}
        />
        <RecordingMeter recorder={voice.recorder} />
      </View>
    );
  }
  return (
    <View style={[styles.bar, styles.padded]}>
      <RecordingMeter recorder={voice.recorder} />
      <View style={styles.hint}>
        {!isCancelling && <Icon name="chevron-back" size={14} color="textMuted" />}
        <Text
          variant="footnote"
          color={isCancelling ? 'negative' : 'textMuted'}
          maxFontSizeMultiplier={1.3}
        >
          {t(isCancelling ? 'assistant.voice.releaseToCancel' : 'assistant.voice.slideToCancel')}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  padded: { paddingLeft: spacing.md },
  hint: { flexDirection: 'row', alignItems: 'center' },
}));
