import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '../../ui/OptionSheet.tsx';
import { ToolbarButton } from './ToolbarButton.tsx';

interface SortButtonProps<Sort> {
  sorts: readonly Sort[];
  selectedSort: Sort;
  getTitle: (sort: Sort) => string;
  onSelect: (sort: Sort) => void;
}

export function SortButton<Sort extends string>({
  sorts,
  selectedSort,
  getTitle,
  onSelect,
}: SortButtonProps<Sort>) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = getTitle(selectedSort);
  return (
    <>
      <ToolbarButton
        icon={ArrowUpDown}
        label={title}
        accessibilityLabel={t('library.sort.current', { title })}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('library.sort.label')}
          options={sorts.map((value) => ({ value, title: getTitle(value) }))}
          selectedValue={selectedSort}
          onSelect={onSelect}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
