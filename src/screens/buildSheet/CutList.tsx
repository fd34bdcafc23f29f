import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { Option } from '../../components/controls/option';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { Divider } from '../../components/layout/Divider';
import { AppText } from '../../components/theme/AppText';
import { CONTROL_GAP, SCREEN_GUTTER } from '../../components/theme/metrics';
import type { CutItemText } from '../../services/fabrication/cutItemText';
import type { LengthUnit } from '../../services/units/lengthQuantities';
import { CutListRow } from './CutListRow';

const LENGTH_UNIT_OPTIONS: Option<LengthUnit>[] = [
  { value: 'metric', label: 'm' },
  { value: 'imperial', label: 'ft, in' },
];

interface CutListProps {
  items: CutItemText[];
  completedIds: string[];
  onChangeCompletedIds: (completedIds: string[]) => void;
  lengthUnit: LengthUnit;
  onChangeLengthUnit: (lengthUnit: LengthUnit) => void;
  footer: ReactElement;
}

export function CutList({
  items,
  completedIds,
  onChangeCompletedIds,
  lengthUnit,
  onChangeLengthUnit,
  footer,
}: CutListProps): ReactElement {
  /** Also drops the ids of pieces that an edit has replaced. */
  function handleChange(changedId: string, isCompleted: boolean): void {
    const ids = items.map(({ id }) => id);
    onChangeCompletedIds(
      ids.filter(id => (id === changedId ? isCompleted : completedIds.includes(id))),
    );
  }

  const header = (
    <>
      <View style={styles.header}>
        <AppText role="heading" variant="title">
          Cut list
        </AppText>
        <View style={styles.unitControl}>
          <SegmentedControl
            label="Length unit"
            options={LENGTH_UNIT_OPTIONS}
            value={lengthUnit}
            onChange={onChangeLengthUnit}
          />
        </View>
      </View>
      <Divider />
    </>
  );
  return (
    <FlatList
      data={items}
      renderItem={({ item }) => (
        <CutListRow
          item={item}
          isCompleted={completedIds.includes(item.id)}
          onChange={handleChange}
        />
      )}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      alwaysBounceVertical={false}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_GUTTER, paddingVertical: 16 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: CONTROL_GAP,
    paddingBottom: 12,
  },
  unitControl: { minWidth: 132 },
});
