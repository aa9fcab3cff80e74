import { router } from 'expo-router';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { getErrorMessage, type PixKey } from '@/api';
import { useTranslation } from '@/i18n';
import { Button, Screen, TextField } from '@/ui';

import { KeyTypes } from './KeyTypes';
import { getPaymentHref } from './links';
import { PixGate } from './PixGate';
import { useKeyCandidates, useParsePix } from './queries';

const MAX_INPUT_LENGTH = 100;

export function KeyScreen() {
  const { t } = useTranslation();

  return (
    <PixGate title={t('pix.key.title')}>
      <KeyForm />
    </PixGate>
  );
}

function KeyForm() {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [chosenType, setChosenType] = useState<PixKey['keyType']>();
  const { mutate, reset, isPending, error } = useParsePix();
  const pixKey = text.trim();
  const candidates = useKeyCandidates(pixKey);
  const canSubmit = pixKey !== '' && (candidates.length < 2 || chosenType !== undefined);

  function submit() {
    if (!canSubmit || isPending) return;
    Keyboard.dismiss();
    mutate(
      { body: { pixKey, keyType: chosenType } },
      { onSuccess: ({ id }) => router.push(getPaymentHref(id)) },
    );
  }

  return (
    <Screen
      title={t('pix.key.title')}
      footer={
        <Button
          label={t('common.continue')}
          disabled={!canSubmit}
          loading={isPending}
          onPress={submit}
        />
      }
    >
      <TextField
        autoFocus
        label={t('pix.key.label')}
        placeholder={t('pix.key.placeholder')}
        hint={candidates.length === 0 ? t('pix.key.hint') : undefined}
        error={error ? getErrorMessage(error) : undefined}
        value={text}
        onChangeText={(nextText) => {
          reset();
          setChosenType(undefined);
          setText(nextText);
        }}
        maxLength={MAX_INPUT_LENGTH}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <KeyTypes
        candidates={candidates}
        chosenType={chosenType}
        onChoose={(keyType) => {
          reset();
          setChosenType(keyType);
        }}
      />
    </Screen>
  );
}
