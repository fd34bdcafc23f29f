import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../components/controls/Touchable';
import { OptionSheet, type SheetOption } from '../../components/sheets/OptionSheet';
import { AppText } from '../../components/theme/AppText';
import { Icon } from '../../components/theme/Icon';
import { MIN_TOUCH_TARGET } from '../../components/theme/metrics';
import type { Settings } from '../../services/storage/settingsRecord';

type SortOrder = Settings['sortOrder'];

const SORT_OPTIONS: SheetOption<SortOrder>[] = [
  { value: 'updatedAt', label: 'Last modified', detail: 'Newest first' },
  { value: 'name', label: 'Name', detail: 'A to Z' },
  { value: 'frequency', label: 'Frequency', detail: 'Lowest first' },
  { value: 'swr', label: 'Best match', detail: 'Lowest SWR first' },
];

interface SortControlProps {
  value: SortOrder;
  onChange: (sortOrder: SortOrder) => void;
}

export function SortControl({ value, onChange }: SortControlProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const label = SORT_OPTIONS.find(option => option.value === value)?.label;
  return (
    <>
      <Touchable
        aria-label={`Sort by: ${label}`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <AppText variant="label" color="textSecondary">
          {label}
        </AppText>
        <Icon icon={ChevronDown} color="textSecondary" size={15} />
      </Touchable>
      {isOpen && (
        <OptionSheet
          title="Sort by"
          options={SORT_OPTIONS}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingRight: 24,
  },
});
