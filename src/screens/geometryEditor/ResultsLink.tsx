import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../components/controls/Touchable';
import { AppText } from '../../components/theme/AppText';
import { Icon } from '../../components/theme/Icon';
import { CONTROL_GAP, MIN_TOUCH_TARGET } from '../../components/theme/metrics';
import { useUnits } from '../../components/theme/units';
import type { AnalysisResult } from '../../services/solver/resultTypes';
import { formatSwr } from '../../services/units/quantities';
import { joinFormattedValue } from '../../services/units/quantity';
import { useEditorNavigation } from './editorContext';

/** A full-width row of the ActionBar that opens the saved result without calculating again. */
export function ResultsLink({ result }: { result: AnalysisResult }): ReactElement {
  const { navigate } = useEditorNavigation();
  const gainText = joinFormattedValue(useUnits().formatGain(result.gainDbi));
  const summary = `SWR ${formatSwr(result.swr)} · ${gainText}`;
  return (
    <Touchable
      aria-label="Results"
      accessibilityHint={summary}
      onPress={() => navigate('AnalysisResults')}
      style={styles.row}
    >
      <AppText weight="medium" color="resultAccent" numberOfLines={1} style={styles.summary}>
        {summary}
      </AppText>
      <AppText weight="semiBold">Results</AppText>
      <Icon icon={ChevronRight} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    width: '100%',
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    marginVertical: -CONTROL_GAP,
  },
  summary: { flex: 1 },
});
