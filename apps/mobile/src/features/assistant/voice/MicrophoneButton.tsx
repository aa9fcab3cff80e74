import { useRef } from 'react';
import { View, type GestureResponderEvent } from 'react-native';

import { useTranslation } from '@/i18n';
import { createStyles, Icon, MIN_TOUCH_SIZE, radius, type IconName } from '@/ui';

import type { VoiceInput } from './useVoiceInput';

const MAX_TAP_DURATION_MS = 350;
const CANCEL_DISTANCE = 80;

function getIconName({ status, mode, notice }: VoiceInput): IconName {
  if (status === 'idle') return notice?.kind === 'denied' ? 'mic-off' : 'mic';
  return ({ holding: 'mic', cancelling: 'trash', hands_free: 'stop' } as const)[mode];
}

/** Hold to talk and slide away to cancel. A tap, or a screen reader's, starts and stops instead. */
export function MicrophoneButton({
  voice,
  emphasized,
}: {
  voice: VoiceInput;
  emphasized: boolean;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const pressRef = useRef({ pageX: 0, pageY: 0, startedAtMs: 0 });
  const isRecording = voice.status === 'recording';
  const isHolding = isRecording && voice.mode !== 'hands_free';
  const isCancelling = isRecording && voice.mode === 'cancelling';
  const isDisabled = !voice.isAvailable || voice.status === 'transcribing';
  const idleColor = emphasized ? 'canvas' : 'textSecondary';
  const recordingColor = isCancelling ? 'negative' : 'onBrand';

  function handlePressStart({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
    pressRef.current = { pageX, pageY, startedAtMs: Date.now() };
    if (isRecording) voice.finishRecording();
    else voice.startRecording('holding');
  }

  function handleMove({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
    if (!isHolding) return;
    const distance = Math.hypot(pageX - pressRef.current.pageX, pageY - pressRef.current.pageY);
    voice.setMode(distance > CANCEL_DISTANCE ? 'cancelling' : 'holding');
  }

  function handleRelease() {
    if (isCancelling) voice.cancelRecording();
    else if (Date.now() - pressRef.current.startedAtMs > MAX_TAP_DURATION_MS)
      voice.finishRecording();
    else voice.setMode('hands_free');
  }

  function toggleRecording() {
    if (isRecording) voice.finishRecording();
    else if (!isDisabled) voice.startRecording('hands_free');
  }

  return (
    <View
      accessible
      accessibilityRole="button"
      accessibilityLabel={t(isRecording ? 'assistant.voice.stop' : 'assistant.voice.start')}
      accessibilityHint={isRecording ? undefined : t('assistant.voice.startHint')}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={toggleRecording}
      aria-disabled={isDisabled}
      onStartShouldSetResponder={() => !isDisabled}
      onResponderTerminationRequest={() => false}
      onResponderGrant={handlePressStart}
      onResponderMove={handleMove}
      onResponderRelease={handleRelease}
      onResponderTerminate={voice.cancelRecording}
      style={[
        styles.button,
        emphasized && styles.emphasized,
        isRecording && styles.recording,
        isHolding && styles.held,
        isCancelling && styles.cancelling,
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={getIconName(voice)} size={21} color={isRecording ? recordingColor : idleColor} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  emphasized: { backgroundColor: colors.textPrimary },
  recording: { backgroundColor: colors.brand },
  // Large enough to show around a thumb.
  held: { transform: [{ scale: 1.4 }] },
  cancelling: { backgroundColor: colors.negativeSubtle },
  disabled: { opacity: 0.4 },
}));
