import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { use, useEffect, useEffectEvent, useId } from 'react';

import { useScreenBlur } from '@/ui';

import type { Preview } from '@/api';

import { ReviewContext } from './contexts';
import type { ReviewRequest } from './types';

type OpenReview = <TPreview extends Preview>(request: ReviewRequest<TPreview>) => void;

const APP_PATH_PATTERN = /^\/\w[\w/-]*$/;

/**
 * Returns `openReview`, which takes a money action through Review, the device check and Result.
 * A screen that was opened with `?returnTo=/path` returns there on Done.
 */
export function useReview(): OpenReview {
  const actions = use(ReviewContext);
  if (!actions) throw new Error('useReview requires a ReviewProvider ancestor');
  const ownerId = useId();
  const isFocused = useIsFocused();
  const { returnTo = '' } = useLocalSearchParams<{ returnTo?: string }>();
  const doneHref = APP_PATH_PATTERN.test(returnTo) ? returnTo : undefined;

  const resume = useEffectEvent(() => actions.resume(ownerId));
  const discard = useEffectEvent(() => actions.discard(ownerId));
  useEffect(() => {
    if (isFocused) resume();
  }, [isFocused]);
  useEffect(() => () => discard(), []);
  useScreenBlur(() => actions.abandon(ownerId));

  return (request) => actions.open(ownerId, { doneHref, ...request });
}
