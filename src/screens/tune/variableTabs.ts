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

/** This many sliders fit on the screen together. */
const MAX_SINGLE_TAB_VARIABLE_COUNT = 4;

export function createVariableTabs(variables: DesignVariable[]): VariableTab[] {
  const tabs = TAB_KINDS.map(kinds =>
    kinds.flatMap(kind => variables.filter(variable => variable.kind === kind)),
  )
    .filter(tabVariables => tabVariables.length > 0)
    .map(tabVariables => ({ label: TAB_LABELS[tabVariables[0].kind], variables: tabVariables }));
  if (variables.length > MAX_SINGLE_TAB_VARIABLE_COUNT) return tabs;
  return [{ label: 'All', variables: tabs.flatMap(tab => tab.variables) }];
}
