import { useState } from 'react';
import { View } from 'react-native';

import type { Transcript, TranscriptAlternative } from '@/api';
import { useTranslation } from '@/i18n';
import {
  announceMessage,
  Chip,
  createStyles,
  IconButton,
  Input,
  MIN_TOUCH_SIZE,
  spacing,
  TAB_BAR_MARGIN,
} from '@/ui';

import { MicrophoneButton } from './voice/MicrophoneButton';
import { useVoiceInput } from './voice/useVoiceInput';
import { VoiceNoticeBanner } from './voice/VoiceNoticeBanner';
import { VoiceStatusBar } from './voice/VoiceStatusBar';

const MAX_MESSAGE_LENGTH = 1000;
const MAX_INPUT_HEIGHT = 132;

interface ComposerProps {
  canSend: boolean;
  onSend: (text: string) => void;
}

/** Owns the draft, so that a keystroke does not render the thread. */
export function Composer({ canSend, onSend }: ComposerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [draft, setDraft] = useState('');
  const [alternatives, setAlternatives] = useState<TranscriptAlternative[]>([]);
  const voice = useVoiceInput(appendTranscript);
  const isIdle = voice.status === 'idle';
  const message = draft.trim();

  function appendTranscript(transcript: Transcript) {
    const appendText = (text: string) => `${message} ${text}`.trim();
    setDraft(appendText(transcript.text));
    setAlternatives(
      transcript.alternatives.map(({ text, amount }) => ({ text: appendText(text), amount })),
    );
    announceMessage(t('assistant.voice.heard', { text: transcript.text }));
  }

  function replaceDraft(text: string) {
    setDraft(text);
    setAlternatives([]);
    voice.dismissNotice();
  }

  function sendDraft() {
    if (!canSend || !isIdle || !message) return;
    onSend(message);
    replaceDraft('');
  }

  return (
    <View style={styles.composer}>
      {voice.notice && <VoiceNoticeBanner notice={voice.notice} />}
      {isIdle && alternatives.length > 0 && (
        <View style={styles.alternatives}>
          {alternatives.map(({ text, amount }) => (
            <Chip
              key={text}
              icon="swap-horizontal"
              label={t('assistant.voice.alternative', { amount })}
              onPress={() => replaceDraft(text)}
            />
          ))}
        </View>
      )}
      <View style={styles.bar}>
        <View style={styles.field}>
          {/* The input stays mounted under the status, or the keyboard would close mid-gesture. */}
          <Input
            multiline
            value={draft}
            onChangeText={replaceDraft}
            onSubmitEditing={sendDraft}
            submitBehavior="submit"
            enterKeyHint="send"
            maxLength={MAX_MESSAGE_LENGTH}
            placeholder={t('assistant.composer.placeholder')}
            accessibilityLabel={t('assistant.composer.label')}
            aria-hidden={!isIdle}
            style={styles.input}
          />
          {!isIdle && <VoiceStatusBar voice={voice} />}
        </View>
        <MicrophoneButton voice={voice} emphasized={!message} />
        {isIdle && message !== '' && (
          <IconButton
            icon="arrow-up"
            variant="primary"
            accessibilityLabel={t('assistant.composer.send')}
            disabled={!canSend}
            onPress={sendDraft}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  composer: { gap: spacing.sm, paddingVertical: spacing.sm, paddingHorizontal: TAB_BAR_MARGIN },
  alternatives: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  bar: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    padding: spacing.xs,
    borderRadius: MIN_TOUCH_SIZE / 2 + spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  field: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  input: {
    maxHeight: MAX_INPUT_HEIGHT,
    paddingTop: 11,
    paddingBottom: 11,
    paddingHorizontal: spacing.md,
    textAlignVertical: 'center',
  },
}));
