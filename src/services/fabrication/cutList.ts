import { computeConnectivity } from '../model/connectivity';
import type { Geometry } from '../model/types';
import { groupByKey } from '../optimization/derived/groupByKey';
import { straightenConductor } from './conductorFeatures';
import { computeCurveLengthFactor, type Conductor } from './conductors';
import { cutConductor, type CutPiece } from './cutPieces';

interface NamedPiece extends CutPiece {
  name: string;
  /** Whether its shape has too many bends to mark. */
  isCurved: boolean;
}

/** Identical pieces. A `diameterMm` of 0 is a spacer that does not conduct. */
export interface CutItem extends NamedPiece {
  /** Changes with the dimensions, so that a tick never applies to a piece of another size. */
  id: string;
  count: number;
}

const MAX_MARK_COUNT = 14;
const ID_DECIMAL_COUNT = 4;

/** The names of an element's pieces when its feed point splits it into equal halves. */
const HALF_NAMES: Record<string, string | undefined> = {
  'Driven element': 'Driven half',
  Dipole: 'Dipole leg',
  Radiator: 'Radiator half',
};

export function listConductorPieces(conductors: Conductor[], geometry: Geometry): NamedPiece[] {
  const connectivity = computeConnectivity(geometry.wires);
  return conductors
    .filter(({ shape }) => shape === 'wire' || shape === 'curve')
    .flatMap(conductor => {
      const straightened = straightenConductor(conductor, geometry, connectivity);
      const lengthFactor =
        conductor.shape === 'curve' ? computeCurveLengthFactor(geometry.wires, conductor) : 1;
      return cutConductor(straightened).map(piece => {
        const share = piece.lengthM / straightened.lengthM;
        const isHalf = piece.endTypes?.[0] === 'feed' && Math.abs(share - 0.5) < 1e-3;
        const isCurved = conductor.shape === 'curve' || piece.marks.length > MAX_MARK_COUNT;
        return {
          ...piece,
          name: (isHalf && HALF_NAMES[conductor.name]) || conductor.name,
          lengthM: lengthFactor * piece.lengthM,
          marks: isCurved ? [] : piece.marks,
          isCurved,
        };
      });
    });
}

export function createSpacer(lengthM: number): NamedPiece {
  return {
    name: 'Gap spacer',
    lengthM,
    diameterMm: 0,
    marks: [],
    endTypes: ['end', 'end'],
    isCurved: false,
  };
}

function getShapeKey({ name, diameterMm, endTypes, marks }: NamedPiece): string {
  return [name, diameterMm, endTypes, marks.map(mark => mark.type)].join();
}

function listDistancesM({ lengthM, marks }: CutPiece): number[] {
  return [lengthM, ...marks.map(mark => mark.offsetM)];
}

function countEqualPieces(pieces: NamedPiece[], toleranceM: number): CutItem[] {
  const items: CutItem[] = [];
  for (const piece of pieces) {
    const distancesM = listDistancesM(piece);
    const equalItem = items.find(item =>
      listDistancesM(item).every(
        (distanceM, index) => Math.abs(distanceM - distancesM[index]) <= toleranceM,
      ),
    );
    if (equalItem !== undefined) {
      equalItem.count++;
      continue;
    }
    const id = [
      getShapeKey(piece),
      distancesM.map(distanceM => distanceM.toFixed(ID_DECIMAL_COUNT)),
    ].join();
    items.push({ ...piece, id, count: 1 });
  }
  return items;
}

/** Groups the pieces of one name whose dimensions agree within toleranceM. */
export function createCutList(pieces: NamedPiece[], toleranceM: number): CutItem[] {
  return groupByKey(pieces, getShapeKey).flatMap(group => countEqualPieces(group, toleranceM));
}
