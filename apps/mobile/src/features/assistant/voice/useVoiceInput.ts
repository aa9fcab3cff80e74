import { useMutation } from '@tanstack/react-query';
import { useAudioRecorder, type AudioRecorder } from 'expo-audio';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { getErrorMessage, useConnectivity, type Transcript } from '@/api';
import { i18n } from '@/i18n';
import { useServices } from '@/services';
import { playHaptic } from '@/ui';

import { transcribeAudio } from '../queries';
import { RECORDING_OPTIONS, requestMicrophone, startRecorder, stopRecorder } from './microphone';

// People let go during their last syllable, which is what tells "fifteen" from "fifty".
const TAIL_DURATION_MS = 300;
// The server accepts 30 seconds, including the tail.
const MAX_DURATION_MS = 29_000;

/** How a recording ends: on release, by cancellation on release, or on a second tap. */
export type RecordingMode = 'holding' | 'cancelling' | 'hands_free';

export type VoiceNotice = { kind: 'denied' | 'just_granted' } | { kind: 'failed'; reason: string };

export interface VoiceInput {
  status: 'idle' | 'recording' | 'transcribing';
  mode: RecordingMode;
  notice: VoiceNotice | null;
  isAvailable: boolean;
  recorder: AudioRecorder;
  setMode: (mode: RecordingMode) => void;
  startRecording: (mode: RecordingMode) => void;
  finishRecording: () => void;
  cancelRecording: () => void;
  dismissNotice: () => void;
}

export function useVoiceInput(onTranscript: (transcript: Transcript) => void): VoiceInput {
  const { systemService } = useServices();
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  const isOnline = useConnectivity() === 'online';
  const isAvailable = useIsFocused() && isOnline;
  const [status, setStatus] = useState<VoiceInput['status']>('idle');
  const [mode, setMode] = useState<RecordingMode>('holding');
  const [notice, setNotice] = useState<VoiceNotice | null>(null);
  // Resolves to whether the recorder started. A press can end before it has.
  const startPromiseRef = useRef<Promise<boolean> | null>(null);

  const transcription = useMutation({
    mutationFn: async (uri: string) =>
      transcribeAudio(
        await systemService.createUploadPart({ uri, name: 'voice.m4a', type: 'audio/mp4' }),
      ),
    meta: { invalidate: false },
    onSuccess: onTranscript,
    onError: (error) => setNotice({ kind: 'failed', reason: getErrorMessage(error) }),
  });

  function reportRecorderFailure() {
    setNotice({ kind: 'failed', reason: i18n.t('assistant.voice.recordingFailed') });
  }

  async function openMicrophone(): Promise<boolean> {
    try {
      const permission = await requestMicrophone();
      if (permission === 'granted') {
        // iOS plays no haptics during a recording.
        void playHaptic('impact');
        await startRecorder(recorder);
        return true;
      }
      setNotice({ kind: permission });
    } catch {
      reportRecorderFailure();
    }
    startPromiseRef.current = null;
    setStatus('idle');
    return false;
  }

  function startRecording(initialMode: RecordingMode) {
    setNotice(null);
    setMode(initialMode);
    setStatus('recording');
    startPromiseRef.current = openMicrophone();
  }

  async function endRecording({ shouldTranscribe }: { shouldTranscribe: boolean }) {
    const startPromise = startPromiseRef.current;
    startPromiseRef.current = null;
    if (!(await startPromise)) return;
    try {
      if (shouldTranscribe) {
        setStatus('transcribing');
        await new Promise((resolve) => setTimeout(resolve, TAIL_DURATION_MS));
      }
      const uri = await stopRecorder(recorder);
      if (shouldTranscribe) await Promise.allSettled([transcription.mutateAsync(uri)]);
      await Promise.allSettled([systemService.deleteFile(uri)]);
    } catch {
      reportRecorderFailure();
    }
    setStatus('idle');
  }

  const finishRecording = () => void endRecording({ shouldTranscribe: true });
  const cancelRecording = () => void endRecording({ shouldTranscribe: false });
  const onTimeLimit = useEffectEvent(mode === 'cancelling' ? cancelRecording : finishRecording);
  const onInterruption = useEffectEvent(cancelRecording);

  useEffect(() => {
    if (status !== 'recording') return;
    const timer = setTimeout(() => onTimeLimit(), MAX_DURATION_MS);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') onInterruption();
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [status]);

  // Leaving the screen, losing the connection and unmounting all discard the recording.
  useEffect(() => () => onInterruption(), [isAvailable]);

  return {
    status,
    mode,
    notice,
    isAvailable,
    recorder,
    setMode,
    startRecording,
    finishRecording,
    cancelRecording,
    dismissNotice: () => setNotice(null),
  };
}
