import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';
import type { ScreenPoint } from '../../services/model/projection';
import type { ColorName } from '../theme/colors';
import { useColors } from '../theme/theme';
import { useResultColorNames } from './chartStyle';

interface ChartMarkerProps extends ScreenPoint {
  /** Defaults to the colour of the calculated trace. */
  color?: ColorName;
  isHollow?: boolean;
}

/** The dot that marks the cursor or the peak on a trace. */
export function ChartMarker({ x, y, color, isHollow = false }: ChartMarkerProps): ReactElement {
  const colors = useColors();
  const { trace } = useResultColorNames();
  const markerColor = colors[color ?? trace];
  return (
    <Circle
      cx={x}
      cy={y}
      r={isHollow ? 4.5 : 5.5}
      fill={isHollow ? colors.surface : markerColor}
      stroke={isHollow ? markerColor : colors.surface}
      strokeWidth={2}
    />
  );
}
