import { useContext, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IsStaleContext, useResultColorNames } from '../../../components/charts/chartStyle';
import { SectionHeader } from '../../../components/layout/SectionHeader';
import { SettingRow } from '../../../components/layout/SettingRow';
import { ValueRow } from '../../../components/layout/ValueRow';
import { AppText } from '../../../components/theme/AppText';
import { findFeedAdvice } from '../../../services/templates/templateModel';
import { formatImpedance, formatSwr } from '../../../services/units/quantities';
import type { ResultProps } from '../resultTabProps';
import { useResultsNavigation } from '../useResultsNavigation';
import { MethodComparisonSheet } from './MethodComparisonSheet';

/** The template's feed advice, every source's impedance, and the tools that start from it. */
export function FeedSection({ project, result }: ResultProps): ReactElement {
  const navigation = useResultsNavigation();
  const isStale = useContext(IsStaleContext);
  const { figure } = useResultColorNames();
  const [isComparisonOpen, setIsComparisonOpen] = useState(false);
  const feedAdvice = useMemo(() => findFeedAdvice(project), [project]);
  const { frequencyMHz, zR, zX, sourceImpedances } = result;
  const isImported = project.environment.maaSettings !== null;

  return (
    <View>
      <SectionHeader title="Feed point" />
      {feedAdvice !== null && (
        <AppText color="textSecondary" style={styles.advice}>
          {feedAdvice}
        </AppText>
      )}
      {sourceImpedances.length > 1 &&
        sourceImpedances.map((impedance, index) => (
          <ValueRow
            key={index}
            label={`Source ${index + 1} · SWR ${formatSwr(impedance.swr)}`}
            value={formatImpedance(impedance)}
            color={figure}
          />
        ))}
      <SettingRow
        label="Open in Matching"
        onPress={() => navigation.navigate('Tools', { load: { frequencyMHz, zR, zX } })}
      />
      {isImported && !isStale && (
        <SettingRow label="Compare with MMANA" onPress={() => setIsComparisonOpen(true)} />
      )}
      {isComparisonOpen && (
        <MethodComparisonSheet
          model={project}
          analysis={result}
          onClose={() => setIsComparisonOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ advice: { marginTop: 6 } });
