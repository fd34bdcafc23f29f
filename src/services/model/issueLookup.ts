import { isSameItem, type GeometryItem } from './geometryItem';
import type { ModelError, ModelValidation, ModelWarning } from './modelIssue';

type ModelIssue = ModelError | ModelWarning;

/** A validation result with the table row that shows it. */
export type LocatedIssue = {
  /** null for an issue of the environment or of the whole model. */
  item: GeometryItem | null;
} & ({ issue: ModelError; isError: true } | { issue: ModelWarning; isError: false });

function findIssueItem(issue: ModelIssue): GeometryItem | null {
  if ('target' in issue) return issue.target.type === 'environment' ? null : issue.target;
  if ('wireIndex' in issue) return { type: 'wire', index: issue.wireIndex };
  return issue.code === 'noExcitation' ? { type: 'source', index: 0 } : null;
}

/** Errors come first. */
export function locateIssues({ errors, warnings }: ModelValidation): LocatedIssue[] {
  return [
    ...errors.map(issue => ({ issue, isError: true as const, item: findIssueItem(issue) })),
    ...warnings.map(issue => ({ issue, isError: false as const, item: findIssueItem(issue) })),
  ];
}

export function findItemIssues(issues: LocatedIssue[], item: GeometryItem): LocatedIssue[] {
  return issues.filter(issue => isSameItem(issue.item, item));
}
