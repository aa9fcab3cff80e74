import type { ChatMessage } from '@/api';
import { Chip } from '@/ui';

import type { Outbox } from './useOutbox';

interface MessageChipsProps {
  options: ChatMessage['options'];
  outbox: Outbox;
}

/** A chip for each option, which sends the option's text as the next message. */
export function MessageChips({ options, outbox }: MessageChipsProps) {
  return options.map(({ label, text }) => (
    <Chip
      key={text}
      label={label}
      disabled={!outbox.canSend}
      onPress={() => outbox.sendMessage(text)}
    />
  ));
}
