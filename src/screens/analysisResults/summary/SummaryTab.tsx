import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Columns } from '../../../components/layout/Columns';
import { Divider } from '../../../components/layout/Divider';
import { AppText } from '../../../components/theme/AppText';
import { useUnits } from '../../../components/theme/units';
import { formatCount } from '../../../services/units/formatCount';
import { DesignActionBar } from '../DesignActionBar';
import { LobeEnvelopeNote } from '../LobeEnvelopeNote';
import type { ResultProps } from '../resultTabProps';
import { ScrollingTab } from '../ScrollingTab';
import { CutSection } from './CutSection';
import { FeedSection } from './FeedSection';
import { FigureDisplay } from './FigureDisplay';
import { createFigures } from './figures';
import { MatchOverview } from './MatchOverview';
import { PowerSplitSection } from './PowerSplitSection';
import { SummaryAlerts } from './SummaryAlerts';

export function SummaryTab({ project, result }: ResultProps): ReactElement {
  const figures = createFigures(result, useUnits());
  return (
    <>
      <ScrollingTab viewport={<MatchOverview swr={result.swr} figures={figures} />}>
        <View style={styles.firstSection}>
          <SummaryAlerts project={project} result={result} />
          <CutSection
            result={result}
            plane="azimuth"
            figures={[figures.gain, figures.frontBack, figures.beamwidth]}
          />
        </View>
        <Divider />
        <CutSection
          result={result}
          plane="elevation"
          figures={[figures.peakAngle, figures.efficiency]}
        />
        {result.hasLobeEnvelope && <LobeEnvelopeNote />}
        <Divider />
        <Columns>
          <FigureDisplay figure={figures.frontRear} />
          <FigureDisplay figure={figures.elevationBeamwidth} />
        </Columns>
        <Columns>
          <FigureDisplay figure={figures.polarization} />
          <FigureDisplay figure={figures.reflectedPower} />
        </Columns>
        <Divider />
        <PowerSplitSection analysis={result} />
        <Divider />
        <FeedSection project={project} result={result} />
        <AppText variant="caption" color="textSecondary">
          {formatCount(result.segmentCount, 'segment')}. Tap a figure to see what it means.
        </AppText>
      </ScrollingTab>
      <DesignActionBar />
    </>
  );
}

const styles = StyleSheet.create({ firstSection: { gap: 14, paddingTop: 14 } });
