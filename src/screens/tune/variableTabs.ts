import type { DesignVariable } from '../../services/model/designVariable';

export interface VariableTab {
  label: string;
  variables: DesignVariable[];
}

/** A tab lists its kinds in this order, and takes the label of the first kind that it has. */
const TAB_KINDS: DesignVariable['kind'][][] = [
  ['length'],
  ['spacing', 'height', 'angle'],
  ['capacitance', 'inductance', 'impedance'],
  ['frequency'],
];

const TAB_LABELS: Record<DesignVariable['kind'], string> = {
  length: 'Lengths',
  spacing: 'Spacing',
  height: 'Height',
  angle: 'Angles',
  capacitance: 'Loads',
  inductance: 'Loads',
  impedance: 'Loads',
  frequency: 'Frequency',
};

export function createVariableTabs(variables: DesignVariable[]): VariableTab[] {
  return TAB_KINDS.map(kinds =>
    kinds.flatMap(kind => variables.filter(variable => variable.kind === kind)),
  )
    .filter(tabVariables => tabVariables.length > 0)
    .map(tabVariables => ({ label: TAB_LABELS[tabVariables[0].kind], variables: tabVariables }));
}
