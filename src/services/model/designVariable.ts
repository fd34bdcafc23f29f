/** One adjustable quantity of a model. Users see these as the antenna's dimensions. */
export interface DesignVariable {
  id: string;
  /** Shown to the user, for example "Driven element". */
  label: string;
  /** `length`, `spacing` and `height` are in m; the others in µH, pF, Ω, degrees and MHz. */
  kind:
    | 'length'
    | 'spacing'
    | 'height'
    | 'inductance'
    | 'capacitance'
    | 'impedance'
    | 'angle'
    | 'frequency';
  value: number;
  minimum: number;
  maximum: number;
}
