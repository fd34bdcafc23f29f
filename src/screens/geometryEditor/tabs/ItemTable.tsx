import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { group } from 'd3-array';
import { observer } from 'mobx-react-lite';
import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { Checkbox } from '../../../components/controls/Checkbox';
import { LIMITED_FONT_SCALE, MaxFontScaleContext } from '../../../components/theme/fontScale';
import { HEIGHTS, SCREEN_GUTTER } from '../../../components/theme/metrics';
import { createStylesHook } from '../../../components/theme/theme';
import { useUnits } from '../../../components/theme/units';
import { updateEnvironment } from '../../../services/model/edits/itemEdits';
import { isSameItem, listItems, type ItemType } from '../../../services/model/geometryItem';
import type { LocatedIssue } from '../../../services/model/issueLookup';
import { useEditor } from '../editorContext';
import { RowIssue } from './RowIssue';
import { createColumns } from './tableColumns';
import { HeaderRow, ItemRow } from './tableRows';
import { useListStart } from './useListStart';

/** Later ones appear as these are fixed. */
const MAX_ISSUE_COUNT_PER_ROW = 3;

/** The virtualised table of wires, sources or loads. It keeps the selected row in view. */
export const ItemTable = observer(function ItemTable({ type }: { type: ItemType }) {
  const styles = useStyles();
  const units = useUnits();
  const { modelStore, selectedItem, editItem } = useEditor();
  const { project, validation, issues } = modelStore;
  const columns = createColumns(type, project, validation.wireSegmentCounts, units);
  const listRef = useRef<FlashListRef<object>>(null);
  const listStart = useListStart(listRef, selectedItem?.type === type ? selectedItem : null);
  const issuesByRow = group(
    issues.filter(({ item }) => item?.type === type),
    ({ item }) => item?.index,
  );
  const getRowIssues = (index: number): LocatedIssue[] =>
    issuesByRow.get(index)?.slice(0, MAX_ISSUE_COUNT_PER_ROW) ?? [];

  function renderRow({ index }: { index: number }): ReactElement {
    const item = { type, index };
    const isSelected = isSameItem(selectedItem, item);
    return (
      <View style={[styles.row, isSelected && styles.selectedRow]}>
        <ItemRow
          item={item}
          columns={columns}
          isSelected={isSelected}
          onPress={() => editItem(item)}
        />
        {getRowIssues(index).map((issue, issueIndex) => (
          <RowIssue key={issueIndex} issue={issue} model={project} />
        ))}
      </View>
    );
  }

  return (
    <MaxFontScaleContext value={LIMITED_FONT_SCALE}>
      <HeaderRow columns={columns} />
      <FlashList<object>
        key={listStart.revision}
        ref={listRef}
        data={listItems(project.geometry, type)}
        renderItem={renderRow}
        keyExtractor={(_, index) => String(index)}
        // The list estimates heights by type, so a tall row must not count toward the plain ones.
        getItemType={(_, index) => getRowIssues(index).length}
        ListFooterComponent={type === 'load' ? <LoadsSwitch /> : null}
        initialScrollIndex={listStart.index}
        initialScrollIndexParams={{ viewOffset: listStart.index > 0 ? -HEIGHTS.wireRow : 0 }}
      />
    </MaxFontScaleContext>
  );
});

const LoadsSwitch = observer(function LoadsSwitch() {
  const { project, applyEdit } = useEditor().modelStore;
  return (
    <View style={useStyles().footer}>
      <Checkbox
        label="Include the loads when calculating"
        isChecked={project.environment.loadsEnabled}
        onChange={loadsEnabled =>
          applyEdit(`The loads were switched ${loadsEnabled ? 'on' : 'off'}`, model =>
            updateEnvironment(model, { loadsEnabled }),
          )
        }
      />
    </View>
  );
});

const useStyles = createStylesHook(colors => ({
  row: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  selectedRow: { backgroundColor: colors.geometryTint },
  footer: { paddingVertical: 8, paddingHorizontal: SCREEN_GUTTER },
}));
