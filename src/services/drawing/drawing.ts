/** x runs to the right and y upward, in any one unit. A drawing need not be to scale. */
export type DrawingPoint = [x: number, y: number];

export type Polyline = DrawingPoint[];

export type DrawingSide = 'top' | 'bottom' | 'left' | 'right';

export interface DimensionLine {
  start: DrawingPoint;
  end: DrawingPoint;
  /**
   * A side puts a horizontal or vertical line outside the figure, stacked where lines overlap.
   * `aligned` puts it parallel to start → end, on the left of that direction.
   */
  placement: DrawingSide | 'aligned';
}

/** One row of the dimension table. */
export interface Dimension {
  label: string;
  /** In m, m, degrees, µH, pF, V, Ω and mm respectively. */
  kind:
    | 'length'
    | 'boomCorrection'
    | 'angle'
    | 'inductance'
    | 'capacitance'
    | 'voltage'
    | 'impedance'
    | 'thickness';
  value: number;
  /** An element's distance along the boom. */
  positionM?: number;
  /** Omitted for a dimension that only the table shows. */
  line?: DimensionLine;
}

export interface DrawingCaption {
  text: string;
  point: DrawingPoint;
  /** The side of `point` on which the text is set. */
  side: DrawingSide;
}

export interface Drawing {
  wires: Polyline[];
  sources: DrawingPoint[];
  loads?: DrawingPoint[];
  /** Booms, masts and other parts that are drawn as thin neutral lines. */
  supports?: Polyline[];
  dimensions: Dimension[];
  /** A caption is omitted at sizes where it would touch a wire or another label. */
  captions?: DrawingCaption[];
}
