import type { ConductorMaterialId } from './conductorMaterials';
import type { MaaSettings } from './maaSettings';

/** Coordinates in metres. z excludes `groundHeightM`. */
export interface WireEndpoints {
  x1: number;
  y1: number;
  z1: number;
  x2: number;
  y2: number;
  z2: number;
}

export interface TaperSection {
  lengthM: number;
  radiusMm: number;
}

/** Stepped tubing. The last section is unbounded, and the wire length truncates the sequence. */
export interface TaperSections {
  /**
   * `center`: the first section is the whole centre piece and each later one applies per side.
   * `end1`: the sections run from end 1.
   */
  origin: 'center' | 'end1';
  /** Whether MMANA's mesh tapers at the ends of every section, or only at the wire's ends. */
  refinesEachSection: boolean;
  sections: TaperSection[];
}

export interface Wire extends WireEndpoints {
  /** 0 is an insulator, which the solver excludes. With `taperSections`, the largest radius. */
  radiusMm: number;
  /** A positive value is a count. Any other is automatic, and is MMANA's segmentation code. */
  segments: number;
  taperSections?: TaperSections;
}

/** A point on a wire: `positionPct` runs from 0 at end 1 to 100 at end 2. */
export interface WirePosition {
  wireIndex: number;
  positionPct: number;
}

/** A positive `voltage` (V) drives current from end 1 toward end 2. */
export interface Source extends WirePosition {
  voltage: number;
  phaseDeg: number;
}

/**
 * r in Ω, l in µH, c in pF; 0 omits the component. `parallel` is (r + jωl) across c.
 * `qualityFactor` adds |X| / Q in series with the inductor, or with a lone capacitor; 0 is lossless.
 */
export interface RlcLoad extends WirePosition {
  type: 'RLC';
  topology: 'series' | 'parallel';
  r: number;
  l: number;
  c: number;
  qualityFactor: number;
}

/** Frequency-independent impedance r + jx in Ω. */
export interface RxLoad extends WirePosition {
  type: 'RX';
  r: number;
  x: number;
}

/** Z(s) = Σ numerator[k]·s^k / Σ denominator[k]·s^k, with s = jω, in SI units. */
export interface LaplaceLoad extends WirePosition {
  type: 'Laplace';
  numerator: number[];
  denominator: number[];
}

export type Load = RlcLoad | RxLoad | LaplaceLoad;

export interface Geometry {
  wires: Wire[];
  sources: Source[];
  loads: Load[];
}

export type GroundType = 'free' | 'perfect' | 'real';

export type SolverMethod = 'galerkin' | 'pointMatching';

export interface Insulation {
  thicknessMm: number;
  /** Relative permittivity. */
  permittivity: number;
}

export interface Environment {
  frequencyMHz: number;
  groundType: GroundType;
  /** Relative permittivity of the soil. */
  groundPermittivity: number;
  /** Conductivity of the soil in S/m. */
  groundConductivity: number;
  /** Added to every z unless `groundType` is `free`. */
  groundHeightM: number;
  refImpedanceOhm: number;
  solverMethod: SolverMethod;
  conductorMaterial: ConductorMaterialId;
  insulation: Insulation | null;
  loadsEnabled: boolean;
  /** Non-null exactly when the model was imported from a .maa file. */
  maaSettings: MaaSettings | null;
}

/** Immutable plain data: an edit returns a new object. */
export interface Model {
  geometry: Geometry;
  environment: Environment;
}

export interface TemplateParams {
  /** Inputs of the template's form, by field id. */
  parameters: Record<string, number | string | null>;
  /** Values of the template's design variables, by id, after any trimming or tuning. */
  variableValues: Record<string, number>;
}

/** A model with the template inputs that generated it. Both are null for any other model. */
export interface ParametricModel extends Model {
  templateId: string | null;
  templateParams: TemplateParams | null;
}

export interface ImpedancePoint {
  frequencyMHz: number;
  zR: number;
  zX: number;
}

/** What the user measured on the built antenna. */
export type Measurement =
  | { type: 'swrMinimum'; frequencyMHz: number }
  | { type: 'sweep'; fileName: string; points: ImpedancePoint[] };

/** Everything that a template, an import or "New blank" supplies to create a project. */
export interface ProjectDraft extends ParametricModel {
  name: string;
  comment: string;
}

export interface Project extends ProjectDraft {
  id: string;
  createdAt: string;
  updatedAt: string;
  lastResultId: string | null;
  measurement: Measurement | null;
  /** Ids of the cut list items that the user has ticked. */
  completedCutIds: string[];
}
