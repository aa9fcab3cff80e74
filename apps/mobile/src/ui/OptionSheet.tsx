import { useRef } from 'react';

import { Group } from './Group';
import { playHaptic } from './haptics';
import { ListRow, type ListRowProps } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

export type Option<Value> = Pick<
  ListRowProps,
  'title' | 'narrowTitle' | 'subtitle' | 'leading' | 'trailing' | 'titleColor' | 'disabled'
> & { value: Value };

export type OptionSheetProps<Value> = Pick<SheetProps, 'visible' | 'onClose' | 'title'> & {
  options: readonly Option<Value>[];
  /** The current choice. Omit it for a menu of actions. */
  value?: Value;
  /** Runs once the sheet has closed, so it can navigate or open another sheet. */
  onSelect: (value: Value) => void;
};

export function OptionSheet<Value extends string | number | null>({
  options,
  value,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>) {
  const chosenOptionRef = useRef<{ value: Value }>(null);

  function reportSelection() {
    const chosenOption = chosenOptionRef.current;
    chosenOptionRef.current = null;
    if (chosenOption) onSelect(chosenOption.value);
  }

  return (
    <Sheet {...sheetProps} onClosed={reportSelection}>
      <Group>
        {options.map(({ value: optionValue, ...rowProps }) => (
          <ListRow
            key={String(optionValue)}
            {...rowProps}
            showChevron={false}
            selected={value === undefined ? undefined : optionValue === value}
            onPress={() => {
              void playHaptic('selection');
              chosenOptionRef.current = { value: optionValue };
              sheetProps.onClose();
            }}
          />
        ))}
      </Group>
    </Sheet>
  );
}
