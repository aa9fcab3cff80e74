import type { PixSetup } from '@/api';

export const SETUP_STEPS = ['identity', 'paymentSetup', 'funds'] as const;

export type SetupStep = (typeof SETUP_STEPS)[number];

/** Returns the first step that is not complete, or undefined when the user can pay. */
export function getCurrentStep(setup: PixSetup): SetupStep | undefined {
  return SETUP_STEPS.find((step) => setup[step] !== 'complete');
}
