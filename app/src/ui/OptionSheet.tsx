import type { IconComponent } from './Icon.tsx';
import { OptionRow } from './ListRow.tsx';
import { Sheet } from './Sheet.tsx';

interface OptionSheetProps<Value> {
  title: string;
  options: readonly { value: Value; title: string; icon?: IconComponent }[];
  selectedValue?: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** A single choice. The sheet closes when an option is selected. */
export function OptionSheet<Value extends string>({
  title,
  options,
  selectedValue,
  onSelect,
  onClose,
}: OptionSheetProps<Value>) {
  return (
    <Sheet title={title} layout="flush" onClose={onClose}>
      {options.map(({ value, ...content }) => (
        <OptionRow
          key={value}
          {...content}
          isSelected={value === selectedValue}
          onPress={() => {
            onClose();
            onSelect(value);
          }}
        />
      ))}
    </Sheet>
  );
}
