import { memo, useMemo, type ReactElement } from 'react';
import { useAnimatedProps, useDerivedValue, type SharedValue } from 'react-native-reanimated';
import { AnimatedPath, type ProjectedProps } from '../../geometry/projectedShapes';
import { flattenLines } from '../../geometry/wireView/wireScene';
import { useColors } from '../../theme/theme';
import { useResultColorNames } from '../chartStyle';
import type { CurrentRibbon } from './currentRibbons';
import { createRibbonPaths } from './ribbonPaths';

/** Ribbons with more ordinates are hidden while the camera moves, to keep frames short. */
const MAX_MOVING_ORDINATE_COUNT = 600;

interface RibbonShapesProps extends ProjectedProps {
  isMoving: SharedValue<boolean>;
  ribbons: CurrentRibbon[];
  isEmphasized?: boolean;
}

/** Any number of ribbons in three paths. */
export const RibbonShapes = memo(function RibbonShapes({
  projection,
  isMoving,
  ribbons,
  isEmphasized = false,
}: RibbonShapesProps): ReactElement {
  const color = useColors()[useResultColorNames().trace];
  const [coordinates, ordinateCounts] = useMemo(
    () => [
      flattenLines(ribbons.flatMap(ribbon => ribbon.ordinates)),
      new Uint16Array(ribbons.map(ribbon => ribbon.ordinates.length)),
    ],
    [ribbons],
  );
  const paths = useDerivedValue(() => {
    const isHidden = isMoving.get() && coordinates.length > 6 * MAX_MOVING_ORDINATE_COUNT;
    return createRibbonPaths(projection.get(), coordinates, isHidden ? [] : ordinateCounts);
  });
  const areaProps = useAnimatedProps(() => ({ d: paths.get().areas }));
  const ordinateProps = useAnimatedProps(() => ({ d: paths.get().ordinates }));
  const curveProps = useAnimatedProps(() => ({ d: paths.get().curves }));

  return (
    <>
      <AnimatedPath animatedProps={areaProps} fill={color} fillOpacity={0.11} />
      <AnimatedPath
        animatedProps={ordinateProps}
        fill="none"
        stroke={color}
        strokeOpacity={0.3}
        strokeWidth={0.8}
      />
      <AnimatedPath
        animatedProps={curveProps}
        fill="none"
        stroke={color}
        strokeWidth={isEmphasized ? 2.2 : 1.3}
        strokeLinejoin="round"
      />
    </>
  );
});
