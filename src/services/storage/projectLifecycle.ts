import { v4 as createUuid } from 'uuid';
import { DEFAULT_ENVIRONMENT } from '../model/defaults';
import { MAX_NAME_LENGTH } from '../model/limits';
import { clampValue } from '../model/scalars';
import type { ParametricModel, Project, ProjectDraft } from '../model/types';
import type { Settings } from './settingsRecord';

const UNTITLED_NAME = 'Untitled antenna';
/** Keeps a first wire at z = 0 clear of the ground. */
const BLANK_GROUND_HEIGHT_M = 10;
/** The stored format has four-digit years. */
const MAX_TIMESTAMP_MS = Date.parse('9999-12-31T23:59:59.999Z');

function truncateName(name: string, maxLength: number): string {
  // The cut can split a surrogate pair.
  return name
    .slice(0, maxLength)
    .replace(/[\uD800-\uDBFF]$/, '')
    .trimEnd();
}

/** One non-empty line of at most MAX_NAME_LENGTH characters. */
export function normalizeName(name: string): string {
  return truncateName(name.replace(/\s+/g, ' ').trim(), MAX_NAME_LENGTH) || UNTITLED_NAME;
}

/** `name` with `suffix`, followed by 2, 3… while that is one of existingNames. */
export function createUniqueName(name: string, suffix: string, existingNames: string[]): string {
  for (let ordinal = 1; ; ordinal++) {
    const ending = ordinal === 1 ? suffix : `${suffix} ${ordinal}`;
    const uniqueName = truncateName(name, MAX_NAME_LENGTH - ending.length) + ending;
    if (!existingNames.includes(uniqueName)) return uniqueName;
  }
}

export function pickParametricModel(model: ParametricModel): ParametricModel {
  const { geometry, environment, templateId, templateParams } = model;
  return { geometry, environment, templateId, templateParams };
}

/** A model without wires, in the environment that the settings give to new antennas. */
export function createBlankDraft(name: string, settings: Settings): ProjectDraft {
  return {
    name,
    comment: '',
    templateId: null,
    templateParams: null,
    geometry: { wires: [], sources: [], loads: [] },
    environment: {
      ...DEFAULT_ENVIRONMENT,
      refImpedanceOhm: settings.defaultRefImpedanceOhm,
      groundType: settings.defaultGroundType,
      groundHeightM: settings.defaultGroundType === 'free' ? 0 : BLANK_GROUND_HEIGHT_M,
    },
  };
}

export function createProjectFromDraft(draft: ProjectDraft): Project {
  const createdAt = new Date().toISOString();
  return {
    id: createUuid(),
    name: normalizeName(draft.name),
    comment: draft.comment,
    ...pickParametricModel(draft),
    createdAt,
    updatedAt: createdAt,
    lastResultId: null,
    measurement: null,
    completedCutIds: [],
  };
}

/** `updatedAt` increases even if the clock has gone back, because a restore compares it. */
export function applyProjectChanges(project: Project, changes: Partial<Project>): Project {
  const updatedAtMs = clampValue(Date.now(), Date.parse(project.updatedAt) + 1, MAX_TIMESTAMP_MS);
  return {
    ...project,
    ...changes,
    name: normalizeName(changes.name ?? project.name),
    updatedAt: new Date(updatedAtMs).toISOString(),
  };
}

export function isNewerProject(project: Project, otherProject: Project): boolean {
  return Date.parse(project.updatedAt) > Date.parse(otherProject.updatedAt);
}
