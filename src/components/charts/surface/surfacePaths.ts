import { range } from 'd3-array';
import { interpolateRgb, piecewise } from 'd3-interpolate';
import type { Projection } from '../../../services/model/projection';
import type { Vector3 } from '../../../services/model/vector';
import { EMPTY_PATH } from '../../geometry/pathData';
import type { SurfaceMesh } from './surfaceMesh';

/*
 * Depth order needs no sort. Moving along a line of sight toward the viewer, the distance from the
 * origin falls in the far half-space and rises in the near one. That distance is also the colour,
 * so the spherical shells of one colour are the depth layers: the far halves from the outermost
 * in, then the near halves from the innermost out. Each layer has one path per shade.
 */
const SHELL_COUNT = 12;
const SHADE_COUNT = 6;
const PATH_COUNT = 2 * SHELL_COUNT * SHADE_COUNT;

/** Path coordinates are whole numbers of this many per point: Hermes formats fractions slowly. */
export const UNITS_PER_POINT = 4;

/*
 * Shadow moves a quad down the same ramp as its gain. With one scale for both, neighbouring quads
 * differ by at most one step, where two rounded scales would mottle the surface.
 */
const STEPS_PER_SHELL = 3;
const MAX_SHADOW_STEPS = SHADE_COUNT - STEPS_PER_SHELL;
/** How far a mesh line is from its quad's colour toward black. */
const MESH_LINE_CONTRAST = 0.2;

/** The colours of the paths of `createSurfacePaths`, in the same order. */
export function createSurfacePathColors(ramp: string[]): Record<'fill' | 'stroke', string>[] {
  const getRampColor = piecewise(interpolateRgb, ramp);
  return [...range(SHELL_COUNT).reverse(), ...range(SHELL_COUNT)].flatMap(shellIndex =>
    range(SHADE_COUNT).map(shadeIndex => {
      const position = shellIndex + 1 - (shadeIndex + 0.5) / STEPS_PER_SHELL;
      const fill = getRampColor(Math.max(position / SHELL_COUNT, 0));
      return { fill, stroke: interpolateRgb(fill, 'black')(MESH_LINE_CONTRAST) };
    }),
  );
}

function computePackedDotProduct(vectors: Float32Array, index: number, other: Vector3): number {
  'worklet';
  const offset = 3 * index;
  return vectors[offset] * other.x + vectors[offset + 1] * other.y + vectors[offset + 2] * other.z;
}

/** A unit vector toward a light above the viewer's right shoulder. */
function getLightDirection({ right, down, toward }: Projection): Vector3 {
  'worklet';
  const scale = Math.hypot(right.x, right.y);
  return {
    x: 0.8 * toward.x - (0.56 * down.x - 0.2 * right.x) / scale,
    y: 0.8 * toward.y - (0.56 * down.y - 0.2 * right.y) / scale,
    z: 0.8 * toward.z - (0.56 * down.z) / scale,
  };
}

function formatVertices(vertices: Float32Array, { right, down, origin }: Projection): string[] {
  'worklet';
  const texts: string[] = [];
  for (let index = 0; index < vertices.length / 3; index++) {
    const x = origin.x + computePackedDotProduct(vertices, index, right);
    const y = origin.y + computePackedDotProduct(vertices, index, down);
    texts.push(`${Math.round(x * UNITS_PER_POINT)} ${Math.round(y * UNITS_PER_POINT)} `);
  }
  return texts;
}

/** The front faces of `mesh`, merged into a fixed number of paths to be drawn in order. */
export function createSurfacePaths(mesh: SurfaceMesh, projection: Projection): string[] {
  'worklet';
  const { corners, normals, directions, radii } = mesh;
  const light = getLightDirection(projection);
  const texts = formatVertices(mesh.vertices, projection);
  const paths = new Array<string>(PATH_COUNT).fill(EMPTY_PATH);

  for (let quadIndex = 0; quadIndex < radii.length; quadIndex++) {
    if (computePackedDotProduct(normals, quadIndex, projection.toward) <= 0) continue;
    const shellIndex = Math.min(Math.floor(radii[quadIndex] * SHELL_COUNT), SHELL_COUNT - 1);
    const isNear = computePackedDotProduct(directions, quadIndex, projection.toward) > 0;
    const layerIndex = isNear ? SHELL_COUNT + shellIndex : SHELL_COUNT - 1 - shellIndex;
    const darkness = 1 - computePackedDotProduct(normals, quadIndex, light);
    const gainSteps =
      Math.max(shellIndex + 1 - radii[quadIndex] * SHELL_COUNT, 0) * STEPS_PER_SHELL;
    const shadeIndex = Math.min(
      Math.trunc(gainSteps + darkness * MAX_SHADOW_STEPS),
      SHADE_COUNT - 1,
    );
    const offset = 4 * quadIndex;
    paths[layerIndex * SHADE_COUNT + shadeIndex] +=
      `M${texts[corners[offset]]}${texts[corners[offset + 1]]}` +
      `${texts[corners[offset + 2]]}${texts[corners[offset + 3]]}z`;
  }
  return paths;
}
