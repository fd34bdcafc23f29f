import { useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IsStaleContext } from '../../../components/charts/chartStyle';
import { SwrMeter } from '../../../components/charts/SwrMeter';
import { SwrBadge } from '../../../components/projects/SwrBadge';
import { SCREEN_GUTTER } from '../../../components/theme/metrics';
import { FigureDisplay } from './FigureDisplay';
import type { Figure } from './figures';

interface MatchOverviewProps {
  swr: number;
  figures: Record<'swr' | 'impedance', Figure>;
}

export function MatchOverview({ swr, figures }: MatchOverviewProps): ReactElement {
  const isStale = useContext(IsStaleContext);
  return (
    <View style={styles.overview}>
      <View style={styles.figures}>
        <FigureDisplay figure={figures.swr} variant="display" />
        <View style={styles.impedance}>
          <SwrBadge swr={swr} isStale={isStale} content="quality" />
          <FigureDisplay figure={figures.impedance} align="right" />
        </View>
      </View>
      <SwrMeter swr={swr} />
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { paddingTop: 4, paddingHorizontal: SCREEN_GUTTER },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', columnGap: 8 },
  impedance: { flexGrow: 1, alignItems: 'flex-end', gap: 2, paddingBottom: 4 },
});
