import type { Href } from 'expo-router';

import type { Person, Preview, Transaction } from '@/api';
import type { CurrencyCode } from '@/i18n';

export interface ReviewRow {
  label: string;
  value: string;
}

export type StandardRowName = 'fee' | 'rate' | 'total' | 'balanceAfter';

/** A screen that removes the cause of a refusal. Review reopens when the user comes back. */
export interface Remedy {
  label: string;
  href: Href;
}

/** What Result shows after the server has applied an action. */
export interface ActionResult {
  /** If present, Result follows its status until it is final. */
  transaction?: Transaction | null;
  /** Replaces Result's link to the transaction's details. */
  detailsLink?: { label: string; href: Href };
  message?: string;
  rows?: ReviewRow[];
}

export interface ReviewRequest<TPreview extends Preview = Preview> {
  /** The sheet's title: "Send money". */
  title: string;
  /** Result's title on success: "Sent". */
  successTitle: string;
  /** Called on opening, and again for Retry, Refresh quote and an override. */
  loadPreview(input: { isOverridden: boolean }): Promise<TPreview>;
  /** Must depend only on its argument and on constants, because Retry calls it again. */
  confirm(input: { idempotencyKey: string; preview: TPreview }): Promise<ActionResult>;
  /** The line under the amount, in place of the preview's `recipient`: "To Savings". */
  getSubtitle?(preview: TPreview): string | undefined;
  /** Each recipient's part, for a preview whose amount goes to several people. */
  getPayments?(preview: TPreview): { recipient: Person; amountMinor: number }[];
  /** Rows above the standard ones. */
  getRows?(preview: TPreview): ReviewRow[];
  omittedRows?: StandardRowName[];
  /** Small print under the rows. */
  getFootnote?(preview: TPreview): string | undefined;
  /** Remedies by refusal code. `insufficient_balance` offers Add funds unless set to null. */
  remedies?: Record<string, Remedy | Remedy[] | null>;
  /** A refusal that is a question. Its button reloads the preview with `isOverridden`. */
  override?: { refusalCode: string; label: string };
  /** Where Done leads. By default, to the tab screen that the flow started from. */
  doneHref?: Href;
}

/** What is stored on the device before an action is sent, and until its outcome is known. */
export interface PendingAction {
  idempotencyKey: string;
  successTitle: string;
  amountMinor: number;
  currency: CurrencyCode;
  subtitle?: string;
}

export type Outcome =
  | { status: 'unknown' }
  | { status: 'failed'; reason: string }
  | ({ status: 'applied' } & ActionResult);
