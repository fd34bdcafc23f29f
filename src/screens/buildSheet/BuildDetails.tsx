import Cable from 'lucide-react-native/icons/cable';
import Scissors from 'lucide-react-native/icons/scissors';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { InlineAlert } from '../../components/layout/InlineAlert';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { ValueRow } from '../../components/layout/ValueRow';
import type { BuildSheetText, TableRow } from '../../services/fabrication/buildSheetText';

function renderRows(rows: TableRow[]): ReactElement[] {
  return rows.map((row, index) => (
    <ValueRow key={index} {...row} isLast={index === rows.length - 1} />
  ));
}

interface BuildDetailsProps {
  text: BuildSheetText;
  feedAdvice: string | null;
}

/** What follows the cut list: totals, notes, parts and positions. */
export const BuildDetails = memo(function BuildDetails({
  text,
  feedAdvice,
}: BuildDetailsProps): ReactElement {
  return (
    <View style={styles.details}>
      <View style={styles.totals}>
        {renderRows(text.totals)}
        <InlineAlert icon={Scissors} message={text.cuttingNote} />
      </View>
      {text.tables.map(({ title, rows }) => (
        <View key={title}>
          <SectionHeader title={title} />
          {renderRows(rows)}
        </View>
      ))}
      {feedAdvice !== null && <InlineAlert icon={Cable} message={feedAdvice} />}
    </View>
  );
});

const styles = StyleSheet.create({ details: { gap: 18 }, totals: { gap: 2 } });
