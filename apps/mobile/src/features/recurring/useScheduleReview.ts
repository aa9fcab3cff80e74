import type { Href } from 'expo-router';

import { createSchedule, previewSchedule, type Schedule } from '@/api';
import { buildNoteRows } from '@/features/notes';
import { useTranslation } from '@/i18n';
import { useReview } from '@/review';

import { buildRecurrenceRows, describeTiming } from './describeSchedule';

export interface NewSchedule extends Pick<
  Schedule,
  'contactId' | 'amountMinor' | 'currency' | 'frequency' | 'startDate'
> {
  endDate?: string | null;
  note?: string;
  proposalId?: string;
}

export function useScheduleReview(doneHref?: Href): (schedule: NewSchedule) => void {
  const { t } = useTranslation();
  const openReview = useReview();

  return ({ note, proposalId, ...terms }) =>
    openReview({
      title: t('recurring.review.title'),
      successTitle: t('recurring.review.successTitle'),
      loadPreview: async () => (await previewSchedule({ body: terms })).data,
      confirm: async ({ idempotencyKey }) => {
        const { data } = await createSchedule({
          body: { ...terms, note, proposalId, idempotencyKey },
        });
        return { message: describeTiming(data), rows: buildRecurrenceRows(data) };
      },
      getRows: () => [...buildRecurrenceRows(terms), ...buildNoteRows(note)],
      omittedRows: ['total'],
      getFootnote: () => describeTiming(terms),
      doneHref,
    });
}
