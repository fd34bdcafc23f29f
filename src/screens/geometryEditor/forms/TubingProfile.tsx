import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { SizedView } from '../../../components/layout/SizedView';
import { useColors } from '../../../components/theme/theme';
import { getWireSections } from '../../../services/model/taperSections';
import type { Wire } from '../../../services/model/types';
import { getWireLengthM } from '../../../services/model/wireGeometry';

const HEIGHT = 22;
const INSET = 1;

function createProfilePath(wire: Wire, width: number): string {
  const pointsPerM = (width - 2 * INSET) / (getWireLengthM(wire) || 1);
  const pointsPerMm = (HEIGHT / 2 - INSET) / (wire.radiusMm || 1);
  const outlines = getWireSections(wire).map(({ startM, endM, radiusMm }) => {
    const [left, right] = [INSET + startM * pointsPerM, INSET + endM * pointsPerM];
    const radius = radiusMm * pointsPerMm;
    return `M${left} ${HEIGHT / 2 - radius}H${right}v${2 * radius}H${left}z`;
  });
  return outlines.join('');
}

/** The tubes from end 1 to end 2, with lengths to scale and diameters exaggerated. */
export function TubingProfile({ wire }: { wire: Wire }): ReactElement {
  const colors = useColors();
  return (
    <SizedView aria-hidden style={styles.profile}>
      {size => (
        <Svg {...size}>
          <Path
            d={createProfilePath(wire, size.width)}
            fill={colors.geometryTint}
            stroke={colors.geometryAccent}
            strokeWidth={1.4}
            strokeLinejoin="round"
          />
        </Svg>
      )}
    </SizedView>
  );
}

const styles = StyleSheet.create({ profile: { height: HEIGHT, marginTop: 4 } });
