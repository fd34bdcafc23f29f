import { drawLength } from '../../drawing/dimensions';
import type { Drawing } from '../../drawing/drawing';
import { FIRST_WIRE_CENTER, type Element, type Point } from '../elements';
import type { Feed } from '../template';

/** The shorted quarter-wave line at the foot of a J-pole or Slim-Jim. */
export interface MatchingStub {
  stubM: number;
  spacingM: number;
  tapM: number;
}

export const STUB_FEED: Feed = {
  advice:
    'Put a choke on the coax at the tap. Cut long and keep the tap adjustable, because the match is narrow.',
};

/** Coordinates in the drawing, where the antenna is 1 high. At true scale its legs would merge. */
export const DRAWN_STUB = { width: 0.24, top: 0.42, tap: 0.15 };

/** One conductor: `upperPoints` down to the long leg's tap, round the short, and up the stub. */
export function createStubElements(
  name: string,
  upperPoints: Point[],
  { stubM, spacingM, tapM }: MatchingStub,
): Element[] {
  const taps: Point[] = [
    [0, 0, tapM],
    [0, spacingM, tapM],
  ];
  return [
    {
      name,
      points: [...upperPoints, taps[0], [0, 0, 0], [0, spacingM, 0], taps[1], [0, spacingM, stubM]],
    },
    { name: 'Feed', shape: 'feed', points: taps, source: FIRST_WIRE_CENTER },
  ];
}

/** Draws the J, and adds the wires and dimensions of `upperPart`. */
export function createStubDrawing(
  upperPart: Pick<Drawing, 'wires' | 'dimensions'>,
  { stubM, spacingM, tapM }: MatchingStub,
): Drawing {
  const { width, top, tap } = DRAWN_STUB;
  return {
    wires: [
      ...upperPart.wires,
      [
        [0, 1],
        [0, 0],
        [width, 0],
        [width, top],
      ],
    ],
    supports: [
      [
        [0, tap],
        [width, tap],
      ],
    ],
    sources: [[width / 2, tap]],
    dimensions: [
      ...upperPart.dimensions,
      drawLength('Short leg', stubM, 'right', [
        [width, 0],
        [width, top],
      ]),
      drawLength('Tap height', tapM, 'left', [
        [0, 0],
        [0, tap],
      ]),
      drawLength('Spacing, centres', spacingM, 'bottom', [
        [0, 0],
        [width, 0],
      ]),
    ],
  };
}
