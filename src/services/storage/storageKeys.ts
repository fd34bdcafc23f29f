export const INDEX_KEY = 'project-index';
export const SETTINGS_KEY = 'settings';

const PROJECT_KEY_PREFIX = 'project:';

export function getProjectKey(projectId: string): string {
  return PROJECT_KEY_PREFIX + projectId;
}

/** A project keeps only its latest result, so a new one replaces the last under the same key. */
export function getResultKey(projectId: string): string {
  return `result:${projectId}`;
}

export function getProjectIds(keys: string[]): string[] {
  return keys
    .filter(key => key.startsWith(PROJECT_KEY_PREFIX))
    .map(key => key.slice(PROJECT_KEY_PREFIX.length));
}
