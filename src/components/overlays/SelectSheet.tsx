import type { LucideIcon } from 'lucide-react-native';

import { OptionRow } from '../controls/OptionRow';
import { Column } from '../layout/Flex';
import { BottomSheet } from './BottomSheet';
import type { OverlayProps } from './ModalOverlay';

interface SelectSheetProps<Value> extends Omit<OverlayProps, 'children'> {
  options: readonly { value: Value; label: string; description?: string; icon?: LucideIcon }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single choice that closes when an option is selected. */
export function SelectSheet<Value>({
  options,
  value,
  onChange,
  ...sheetProps
}: SelectSheetProps<Value>) {
  function selectValue(nextValue: Value) {
    onChange(nextValue);
    sheetProps.onDismiss();
  }

  return (
    <BottomSheet {...sheetProps}>
      <Column role="radiogroup" aria-label={sheetProps.title} gap="sm">
        {options.map(({ value: optionValue, ...option }) => (
          <OptionRow
            key={option.label}
            {...option}
            selected={optionValue === value}
            onPress={() => selectValue(optionValue)}
          />
        ))}
      </Column>
    </BottomSheet>
  );
}
