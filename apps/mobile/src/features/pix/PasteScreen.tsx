import * as Clipboard from 'expo-clipboard';
import { router } from 'expo-router';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { getErrorMessage } from '@/api';
import { useTranslation } from '@/i18n';
import { Button, Screen, TextField, useToast } from '@/ui';

import { getPaymentHref } from './links';
import { PixGate } from './PixGate';
import { useParsePix } from './queries';

// Above the server's limit, so that a longer text is refused rather than cut to fit.
const MAX_CODE_LENGTH = 2048;

export function PasteScreen() {
  const { t } = useTranslation();

  return (
    <PixGate title={t('pix.paste.title')}>
      <PasteForm />
    </PixGate>
  );
}

function PasteForm() {
  const { t } = useTranslation();
  const showToast = useToast();
  const [code, setCode] = useState('');
  const { mutate, reset, isPending, error } = useParsePix();
  const isEmpty = code.trim() === '';

  function submit(qrPayload: string) {
    Keyboard.dismiss();
    mutate({ body: { qrPayload } }, { onSuccess: ({ id }) => router.push(getPaymentHref(id)) });
  }

  async function pasteFromClipboard() {
    const text = (await Clipboard.getStringAsync().catch(() => '')).slice(0, MAX_CODE_LENGTH);
    if (text.trim() === '') {
      return showToast({ kind: 'error', message: t('pix.paste.emptyClipboard') });
    }
    setCode(text);
    submit(text);
  }

  return (
    <Screen
      title={t('pix.paste.title')}
      footer={
        <Button
          label={t('common.continue')}
          disabled={isEmpty}
          loading={isPending}
          onPress={() => submit(code)}
        />
      }
    >
      <TextField
        label={t('pix.paste.label')}
        placeholder={t('pix.paste.placeholder')}
        hint={t('pix.paste.hint')}
        error={error ? getErrorMessage(error) : undefined}
        value={code}
        onChangeText={(text) => {
          reset();
          setCode(text);
        }}
        multiline
        numberOfLines={6}
        maxLength={MAX_CODE_LENGTH}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        // iOS would add a space on each side of pasted text.
        smartInsertDelete={false}
        enterKeyHint="go"
        submitBehavior="blurAndSubmit"
        onSubmitEditing={() => !isEmpty && submit(code)}
      />
      <Button
        label={t('pix.paste.fromClipboard')}
        icon="clipboard-outline"
        variant="secondary"
        disabled={isPending}
        onPress={() => void pasteFromClipboard()}
      />
    </Screen>
  );
}
