import { useContext, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IsStaleContext, useResultColorNames } from '../../../components/charts/chartStyle';
import { SwrMeter } from '../../../components/charts/SwrMeter';
import { Touchable } from '../../../components/controls/Touchable';
import { getSwrAppearance } from '../../../components/projects/SwrBadge';
import { AppText } from '../../../components/theme/AppText';
import { CONTROL_GAP, MIN_TOUCH_TARGET, SCREEN_GUTTER } from '../../../components/theme/metrics';
import { ExplanationSheet } from './ExplanationSheet';
import { FigureDisplay } from './FigureDisplay';
import type { Figure } from './figures';

interface MatchOverviewProps {
  swr: number;
  figures: Record<'swr' | 'impedance', Figure>;
}

export function MatchOverview({ swr, figures }: MatchOverviewProps): ReactElement {
  const isStale = useContext(IsStaleContext);
  const figureColor = useResultColorNames().figure;
  const [isExplanationOpen, setIsExplanationOpen] = useState(false);
  const quality = getSwrAppearance(swr, isStale);
  const { label, value } = figures.swr;
  return (
    <View style={styles.overview}>
      <AppText variant="label" color="textSecondary">
        {label} ·{' '}
        <AppText variant="label" weight="semiBold" color={quality.color}>
          {quality.label}
        </AppText>
      </AppText>
      <View style={styles.figures}>
        <Touchable
          aria-label={`${label}: ${value.number}`}
          onPress={() => setIsExplanationOpen(true)}
          style={styles.swr}
        >
          <AppText variant="display" color={figureColor}>
            {value.number}
          </AppText>
        </Touchable>
        <View style={styles.impedance}>
          <FigureDisplay figure={figures.impedance} align="right" />
        </View>
      </View>
      <SwrMeter swr={swr} />
      {isExplanationOpen && (
        <ExplanationSheet figure={figures.swr} onClose={() => setIsExplanationOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { paddingTop: 6, paddingHorizontal: SCREEN_GUTTER },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: CONTROL_GAP,
  },
  swr: { minWidth: MIN_TOUCH_TARGET },
  impedance: { flexGrow: 1, alignItems: 'flex-end', paddingBottom: 4 },
});
