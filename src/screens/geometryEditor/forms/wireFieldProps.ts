import type { Wire, WireEndpoints } from '../../../services/model/types';
import type { ItemEdits } from './useItemEdits';

/** For fields that move a wire's ends. */
export interface PlacementProps {
  wire: Wire;
  frequencyMHz: number;
  onMove: (endpoints: WireEndpoints) => void;
}

/** For fields that change a wire without moving it. */
export interface WireChangeProps extends ItemEdits<Wire> {
  wire: Wire;
}
