import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Columns } from '../../../components/layout/Columns';
import { Divider } from '../../../components/layout/Divider';
import { InlineAlert } from '../../../components/layout/InlineAlert';
import { AppText } from '../../../components/theme/AppText';
import { useUnits } from '../../../components/theme/units';
import { hasApproximateResults } from '../../../services/templates/templateModel';
import { formatCount } from '../../../services/units/formatCount';
import { ResonateAlert } from '../../common/ResonateAlert';
import { DesignActionBar } from '../DesignActionBar';
import type { ResultProps } from '../resultTabProps';
import { ScrollingTab } from '../ScrollingTab';
import { CutSection } from './CutSection';
import { FeedSection } from './FeedSection';
import { FigureDisplay } from './FigureDisplay';
import { createFigures } from './figures';
import { MatchOverview } from './MatchOverview';
import { PowerSplitSection } from './PowerSplitSection';

export function SummaryTab({ project, result }: ResultProps): ReactElement {
  const figures = createFigures(result, useUnits());
  return (
    <>
      <ScrollingTab viewport={<MatchOverview swr={result.swr} figures={figures} />}>
        <View style={styles.firstSection}>
          <ResonateAlert />
          {hasApproximateResults(project) && (
            <InlineAlert
              tone="warning"
              title="Approximate results"
              message="Sheet metal is modelled as a grid of wires, so expect to adjust the real antenna."
            />
          )}
          {result.usesPerfectGroundCurrents && (
            <InlineAlert message="The impedance and currents assume perfect ground, as in MMANA. The pattern uses your soil." />
          )}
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

const styles = StyleSheet.create({ firstSection: { gap: 14, paddingTop: 16 } });
