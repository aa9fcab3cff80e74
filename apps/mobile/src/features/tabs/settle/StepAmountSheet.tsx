import { useRef, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';

import type { PlanStep, SettlementPaymentRequest, Tab } from '@/api';
import {
  formatAmountText,
  formatMoney,
  getAmountErrorMessage,
  parseAmount,
  useTranslation,
} from '@/i18n';
import { CurrencyAmountInput, Sheet, useToast } from '@/ui';

import { useRecordRepayment } from '../queries';
import { SubmitButton } from '../SubmitButton';
import { describeStep } from './steps';

interface StepAmountSheetProps {
  tab: Tab;
  step: PlanStep;
  /** Records a repayment made outside Dito, where otherwise the amount goes to `onPay`. */
  isCash: boolean;
  onPay: (payment: SettlementPaymentRequest) => void;
  onClosed: () => void;
}

/** Asks how much of one step to pay or to record. It opens when it mounts. */
export function StepAmountSheet({ tab, step, isCash, onPay, onClosed }: StepAmountSheetProps) {
  const { t } = useTranslation();
  const { currency } = tab;
  const { debtorId, creditorId } = step;
  const showToast = useToast();
  const [isVisible, setIsVisible] = useState(true);
  // iOS can present Review only after this sheet has closed.
  const paymentRef = useRef<SettlementPaymentRequest>(null);
  const recording = useRecordRepayment(tab.id);
  const form = useForm({
    defaultValues: { amountText: formatAmountText(step.amountMinor, currency) },
  });

  function finishRecording() {
    showToast({ message: t('tabs.settle.recorded') });
    setIsVisible(false);
  }

  function submit() {
    const { amountMinor, error } = parseAmount(form.getValues('amountText'), currency);
    if (error !== null) {
      form.setError('amountText', { message: getAmountErrorMessage(error, currency) });
    } else if (isCash) {
      recording.mutate({ debtorId, creditorId, amountMinor }, { onSuccess: finishRecording });
    } else {
      paymentRef.current = { memberId: creditorId, amountMinor };
      setIsVisible(false);
    }
  }

  return (
    <Sheet
      title={t(isCash ? 'tabs.settle.record' : 'tabs.settle.payPart')}
      visible={isVisible}
      dismissible={!recording.isPending}
      onClose={() => setIsVisible(false)}
      onClosed={() => {
        onClosed();
        if (paymentRef.current) onPay(paymentRef.current);
      }}
      footer={
        <SubmitButton
          label={t(isCash ? 'tabs.settle.recordSubmit' : 'common.review')}
          error={recording.error}
          loading={recording.isPending}
          onPress={() => void form.handleSubmit(submit)()}
        />
      }
    >
      <Controller
        control={form.control}
        name="amountText"
        render={({ field, fieldState }) => (
          <CurrencyAmountInput
            label={describeStep(tab, step)}
            value={field.value}
            onChangeText={field.onChange}
            currency={currency}
            error={fieldState.error?.message}
            hint={
              isCash
                ? t('tabs.settle.recordHelp')
                : t('tabs.settle.payPartHelp', { amount: formatMoney(step.amountMinor, currency) })
            }
          />
        )}
      />
    </Sheet>
  );
}
