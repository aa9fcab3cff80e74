import { router } from 'expo-router';
import { useState, type PropsWithChildren } from 'react';

import type { PlanStep, SettlementPaymentRequest, Tab } from '@/api';
import { useTranslation } from '@/i18n';
import { useMoneyLock } from '@/session';
import { Amount, Avatar, Group, IconTile, ListRow, OptionSheet, Section } from '@/ui';

import { findMember, getMemberName } from '../memberNames';
import { StepAmountSheet } from './StepAmountSheet';
import { describeStep, isOwnStep, listStepActions, type StepAction } from './steps';

const ACTION_ICONS = {
  viewRequest: 'document-text-outline',
  payPart: 'pie-chart-outline',
  record: 'cash-outline',
} as const;

interface PlanSectionsProps {
  tab: Tab;
  steps: PlanStep[];
  onPay: (payment: SettlementPaymentRequest) => void;
}

/** The user's steps, then `children`, then everyone else's. A step opens what can be done. */
export function PlanSections({
  tab,
  steps,
  onPay,
  children,
}: PropsWithChildren<PlanSectionsProps>) {
  const { t } = useTranslation();
  const [menuStep, setMenuStep] = useState<PlanStep | null>(null);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [amountPrompt, setAmountPrompt] = useState<{ step: PlanStep; isCash: boolean } | null>(
    null,
  );

  function runAction(step: PlanStep, action: StepAction) {
    if (action === 'viewRequest') router.push(`/requests/${step.requestId}`);
    else setAmountPrompt({ step, isCash: action === 'record' });
  }

  function openStep(step: PlanStep) {
    const [firstAction, ...otherActions] = listStepActions(step);
    if (firstAction && otherActions.length === 0) return runAction(step, firstAction);
    setMenuStep(step);
    setIsMenuVisible(true);
  }

  function renderSection(title: string, sectionSteps: PlanStep[], footnote?: string) {
    if (sectionSteps.length === 0) return null;
    return (
      <Section title={title} footnote={footnote}>
        <Group>
          {sectionSteps.map((step) => (
            <StepRow
              key={step.debtorId + step.creditorId}
              tab={tab}
              step={step}
              onPress={openStep}
            />
          ))}
        </Group>
      </Section>
    );
  }

  return (
    <>
      {renderSection(
        t('tabs.settle.yours'),
        steps.filter((step) => isOwnStep(tab, step)),
      )}
      {children}
      {renderSection(
        t('tabs.settle.others'),
        steps.filter((step) => !isOwnStep(tab, step)),
        t('tabs.settle.planFootnote'),
      )}
      {menuStep && (
        <OptionSheet
          title={describeStep(tab, menuStep)}
          visible={isMenuVisible}
          options={listStepActions(menuStep).map((action) => ({
            value: action,
            title: t(`tabs.settle.${action}`),
            leading: <IconTile icon={ACTION_ICONS[action]} />,
          }))}
          onSelect={(action) => runAction(menuStep, action)}
          onClose={() => setIsMenuVisible(false)}
        />
      )}
      {amountPrompt && (
        <StepAmountSheet
          {...amountPrompt}
          tab={tab}
          onPay={onPay}
          onClosed={() => setAmountPrompt(null)}
        />
      )}
    </>
  );
}

interface StepRowProps {
  tab: Tab;
  step: PlanStep;
  onPress: (step: PlanStep) => void;
}

function StepRow({ tab, step, onPress }: StepRowProps) {
  const { t } = useTranslation();
  const isLocked = useMoneyLock() !== null;
  const [firstAction] = listStepActions(step);
  const otherMemberId = step.debtorId === tab.ownMemberId ? step.creditorId : step.debtorId;
  const hasGuest = [step.debtorId, step.creditorId].some((id) => !findMember(tab, id)?.userId);
  const hint = firstAction && t(`tabs.settle.hints.${hasGuest ? 'guest' : firstAction}`);

  return (
    <ListRow
      title={describeStep(tab, step)}
      subtitle={hint}
      subtitleColor={step.requestId ? 'warning' : undefined}
      leading={<Avatar name={getMemberName(tab, otherMemberId)} />}
      trailing={<Amount amountMinor={step.amountMinor} currency={tab.currency} />}
      onPress={firstAction && !isLocked ? () => onPress(step) : undefined}
    />
  );
}
