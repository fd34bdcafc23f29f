import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import type { LineLoss } from '../../services/rf/lineLoss';
import { formatPower } from '../../services/units/quantities';
import { joinFormattedValue } from '../../services/units/quantity';
import { SizedView } from '../layout/SizedView';
import type { Size } from '../layout/useLayoutSize';
import { SvgLabel } from '../theme/SvgLabel';
import { useColors } from '../theme/theme';

const MIN_HEIGHT = 124;
const MAX_HEIGHT = 280;
const FLOW_TOP = 18;
/** The height below the input bar in which a branch turns down. */
const BEND_HEIGHT = 20;
const BEND_RADIUS = 14;
const LABEL_HEIGHT = 35;
const MIN_BRANCH_WIDTH = 1;
const ARROW_LENGTH = 18;

interface PowerFlowDiagramProps {
  powerW: number;
  loss: LineLoss;
}

function formatWatts(powerW: number): string {
  return joinFormattedValue(formatPower(powerW));
}

/** A Sankey diagram: the width of each branch is its share of powerW. It takes spare height. */
export function PowerFlowDiagram({ powerW, loss }: PowerFlowDiagramProps): ReactElement {
  const maxHeight = Math.min(useWindowDimensions().width / 2, MAX_HEIGHT);
  const summary = `Of ${formatWatts(powerW)}, ${formatWatts(loss.antennaPowerW)} reaches the antenna, ${formatWatts(loss.matchedLossW)} is lost in the cable and ${formatWatts(loss.additionalLossW)} is lost to SWR`;
  return (
    <SizedView role="img" accessible aria-label={summary} style={[styles.frame, { maxHeight }]}>
      {size => <PowerFlow {...size} powerW={powerW} loss={loss} />}
    </SizedView>
  );
}

function PowerFlow({ width, height, powerW, loss }: PowerFlowDiagramProps & Size): ReactElement {
  const colors = useColors();
  const branchBottom = height - LABEL_HEIGHT;
  const flowHeight = branchBottom - BEND_HEIGHT - FLOW_TOP;
  const [antennaWidth, mismatchWidth, cableWidth] = [
    loss.antennaPowerW,
    loss.additionalLossW,
    loss.matchedLossW,
  ].map(branchPowerW => (flowHeight * branchPowerW) / powerW);
  const arrowWidth = Math.max(antennaWidth, MIN_BRANCH_WIDTH);
  return (
    <Svg width={width} height={height}>
      <Defs>
        <LinearGradient id="powerFlow">
          <Stop offset={0} stopColor={colors.resultAccent} stopOpacity={0.3} />
          <Stop offset={1} stopColor={colors.resultAccent} />
        </LinearGradient>
      </Defs>
      <SvgLabel x={0} y={11} textAnchor="start" fontSize={12}>
        {`${formatWatts(powerW)} in`}
      </SvgLabel>
      <Path
        d={`M0 ${FLOW_TOP}H${width - ARROW_LENGTH}l${ARROW_LENGTH} ${arrowWidth / 2}l${-ARROW_LENGTH} ${arrowWidth / 2}H0z`}
        fill="url(#powerFlow)"
      />
      <LossBranch
        top={FLOW_TOP + antennaWidth}
        width={mismatchWidth}
        end={{ x: width * 0.64, y: branchBottom }}
        color={colors.warning}
        powerW={loss.additionalLossW}
        caption="lost to SWR"
      />
      <LossBranch
        top={FLOW_TOP + antennaWidth + mismatchWidth}
        width={cableWidth}
        end={{ x: width * 0.27, y: branchBottom }}
        color={colors.outline}
        powerW={loss.matchedLossW}
        caption="lost in cable"
      />
      <Rect x={0} y={FLOW_TOP} width={4} height={flowHeight} fill={colors.text} />
    </Svg>
  );
}

interface LossBranchProps {
  top: number;
  width: number;
  end: { x: number; y: number };
  color: string;
  powerW: number;
  caption: string;
}

/** Runs right from the input, then turns down to its label. */
function LossBranch({
  top,
  width,
  end,
  color,
  powerW,
  caption,
}: LossBranchProps): ReactElement | null {
  if (powerW === 0) return null;
  const radius = width / 2 + BEND_RADIUS;
  return (
    <>
      <Path
        d={`M0 ${top + width / 2}H${end.x - radius}a${radius} ${radius} 0 0 1 ${radius} ${radius}V${end.y}`}
        fill="none"
        stroke={color}
        strokeOpacity={0.8}
        strokeWidth={Math.max(width - 1, MIN_BRANCH_WIDTH)}
      />
      <SvgLabel x={end.x} y={end.y + 16} color="text" weight="semiBold" fontSize={15}>
        {formatWatts(powerW)}
      </SvgLabel>
      <SvgLabel x={end.x} y={end.y + 31} weight="regular" fontSize={12}>
        {caption}
      </SvgLabel>
    </>
  );
}

const styles = StyleSheet.create({ frame: { flexGrow: 1, height: MIN_HEIGHT } });
