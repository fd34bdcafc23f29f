import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Checkbox } from '../../components/controls/Checkbox';
import { Divider } from '../../components/layout/Divider';
import { AppText } from '../../components/theme/AppText';
import { useFontScale } from '../../components/theme/fontScale';
import { ValueText } from '../../components/theme/ValueText';
import type { CutItemText } from '../../services/fabrication/cutItemText';
import { joinFormattedValue } from '../../services/units/quantity';
import { MarkDiagram } from './MarkDiagram';

/** The width of a Checkbox's box and gap. */
const DETAIL_INDENT = 34;
/** With less room than this, the length moves to a line of its own. */
const MIN_NAME_WIDTH = 108;

interface CutListRowProps {
  item: CutItemText;
  isCompleted: boolean;
  onChange: (id: string, isCompleted: boolean) => void;
}

export function CutListRow({ item, isCompleted, onChange }: CutListRowProps): ReactElement {
  const fontScale = useFontScale();
  const { id, name, count, length, note, spans, startsAtFeed } = item;
  // At this size one space is so narrow that 5 1/2″ reads as 51/2″.
  const spacedLength = { ...length, number: length.number.replaceAll(' ', '  ') };
  return (
    <>
      <View style={styles.row}>
        <Checkbox
          label={`${name}: ${count} × ${joinFormattedValue(length)}`}
          isChecked={isCompleted}
          onChange={isChecked => onChange(id, isChecked)}
        >
          <View style={styles.heading}>
            <AppText
              variant="headline"
              style={[styles.name, { flexBasis: MIN_NAME_WIDTH * fontScale }]}
            >
              {name}
            </AppText>
            <View style={styles.amount}>
              <AppText color="textSecondary">{count} ×</AppText>
              <ValueText variant="metricLarge" value={spacedLength} />
            </View>
          </View>
        </Checkbox>
        {note !== '' && (
          <View accessible aria-label={note} style={styles.details}>
            <AppText variant="caption" color="textSecondary">
              {note}
            </AppText>
            {spans.length > 0 && <MarkDiagram spans={spans} startsAtFeed={startsAtFeed} />}
          </View>
        )}
      </View>
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 3 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    paddingVertical: 7,
  },
  name: { flexGrow: 1 },
  amount: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  details: { marginTop: -8, marginLeft: DETAIL_INDENT, paddingBottom: 6, pointerEvents: 'none' },
});
