import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import type { LineLoss } from '../../services/rf/lineLoss';
import { formatPower } from '../../services/units/quantities';
import { joinFormattedValue } from '../../services/units/quantity';
import { SizedView } from '../layout/SizedView';
import { SvgLabel } from '../theme/SvgLabel';
import { useColors } from '../theme/theme';

const HEIGHT = 168;
const FLOW_TOP = 20;
const FLOW_HEIGHT = 80;
const BRANCH_BOTTOM = 134;
const MIN_BRANCH_WIDTH = 1;
const ARROW_LENGTH = 18;

interface PowerFlowDiagramProps {
  powerW: number;
  loss: LineLoss;
}

function formatWatts(powerW: number): string {
  return joinFormattedValue(formatPower(powerW));
}

/** A Sankey diagram: the width of each branch is its share of powerW. */
export function PowerFlowDiagram({ powerW, loss }: PowerFlowDiagramProps): ReactElement {
  const colors = useColors();
  const [antennaWidth, mismatchWidth, cableWidth] = [
    loss.antennaPowerW,
    loss.additionalLossW,
    loss.matchedLossW,
  ].map(branchPowerW => (FLOW_HEIGHT * branchPowerW) / powerW);
  const arrowWidth = Math.max(antennaWidth, MIN_BRANCH_WIDTH);
  const summary = `Of ${formatWatts(powerW)}, ${formatWatts(loss.antennaPowerW)} reaches the antenna, ${formatWatts(loss.matchedLossW)} is lost in the cable and ${formatWatts(loss.additionalLossW)} is lost to SWR`;

  return (
    <SizedView role="img" accessible aria-label={summary} style={styles.frame}>
      {({ width }) => (
        <Svg width={width} height={HEIGHT}>
          <Defs>
            <LinearGradient id="powerFlow">
              <Stop offset={0} stopColor={colors.resultAccent} stopOpacity={0.3} />
              <Stop offset={1} stopColor={colors.resultAccent} />
            </LinearGradient>
          </Defs>
          <SvgLabel
            x={0}
            y={11}
            textAnchor="start"
            fontSize={12}
          >{`${formatWatts(powerW)} in`}</SvgLabel>
          <Path
            d={`M0 ${FLOW_TOP}H${width - ARROW_LENGTH}l${ARROW_LENGTH} ${arrowWidth / 2}l${-ARROW_LENGTH} ${arrowWidth / 2}H0z`}
            fill="url(#powerFlow)"
          />
          <LossBranch
            top={FLOW_TOP + antennaWidth}
            width={mismatchWidth}
            endX={width * 0.64}
            color={colors.warning}
            powerW={loss.additionalLossW}
            caption="lost to SWR"
          />
          <LossBranch
            top={FLOW_TOP + antennaWidth + mismatchWidth}
            width={cableWidth}
            endX={width * 0.25}
            color={colors.outline}
            powerW={loss.matchedLossW}
            caption="lost in cable"
          />
          <Rect x={0} y={FLOW_TOP} width={4} height={FLOW_HEIGHT} fill={colors.text} />
        </Svg>
      )}
    </SizedView>
  );
}

interface LossBranchProps {
  top: number;
  width: number;
  endX: number;
  color: string;
  powerW: number;
  caption: string;
}

/** Runs right from the input, then turns down to its label. */
function LossBranch({
  top,
  width,
  endX,
  color,
  powerW,
  caption,
}: LossBranchProps): ReactElement | null {
  if (powerW === 0) return null;
  const radius = width / 2 + 14;
  return (
    <>
      <Path
        d={`M0 ${top + width / 2}H${endX - radius}a${radius} ${radius} 0 0 1 ${radius} ${radius}V${BRANCH_BOTTOM}`}
        fill="none"
        stroke={color}
        strokeOpacity={0.8}
        strokeWidth={Math.max(width - 1, MIN_BRANCH_WIDTH)}
      />
      <SvgLabel x={endX} y={BRANCH_BOTTOM + 16} color="text" weight="semiBold" fontSize={15}>
        {formatWatts(powerW)}
      </SvgLabel>
      <SvgLabel x={endX} y={BRANCH_BOTTOM + 31} weight="regular" fontSize={12}>
        {caption}
      </SvgLabel>
    </>
  );
}

const styles = StyleSheet.create({ frame: { height: HEIGHT } });
