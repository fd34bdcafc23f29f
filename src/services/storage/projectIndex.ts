import * as z from 'zod';
import { getModelHash } from '../model/modelHash';
import { createSketch, type Sketch } from '../model/sketch';
import type { Project } from '../model/types';
import { READ_FAILURES, storedNumber, type ReadFailure } from './records';

interface ResultSummary {
  swr: number;
  modelHash: string;
}

/** What a list shows of a project, so that launch reads no project record. */
export interface ProjectSummary extends Pick<Project, 'id' | 'name' | 'templateId' | 'updatedAt'> {
  frequencyMHz: number;
  sketch: Sketch;
  modelHash: string;
  lastResult: ResultSummary | null;
}

interface UnreadableProject {
  id: string;
  /** The name that the index last knew; null when it never listed the project. */
  name: string | null;
  failure: ReadFailure;
}

export type IndexEntry = ProjectSummary | UnreadableProject;

export type ProjectIndex = ReadonlyMap<string, IndexEntry>;

const summarySchema: z.ZodType<ProjectSummary> = z.object({
  id: z.string(),
  name: z.string(),
  templateId: z.string().nullable(),
  updatedAt: z.iso.datetime(),
  frequencyMHz: storedNumber,
  sketch: z.string(),
  modelHash: z.string(),
  lastResult: z.object({ swr: storedNumber, modelHash: z.string() }).nullable(),
});

const unreadableSchema: z.ZodType<UnreadableProject> = z.object({
  id: z.string(),
  name: z.string().nullable(),
  failure: z.enum(READ_FAILURES),
});

export const indexRecordSchema = z.object({
  projects: z.array(z.union([summarySchema, unreadableSchema])),
});

export function isReadable(entry: IndexEntry | undefined): entry is ProjectSummary {
  return entry !== undefined && !('failure' in entry);
}

export function isSummaryStale({ lastResult, modelHash }: ProjectSummary): boolean {
  return lastResult !== null && lastResult.modelHash !== modelHash;
}

export function getLastResult(entry: IndexEntry | undefined): ResultSummary | null {
  return isReadable(entry) ? entry.lastResult : null;
}

export function summarizeResult(result: ResultSummary | null): ResultSummary | null {
  return result && { swr: result.swr, modelHash: result.modelHash };
}

export function summarizeProject(project: Project, result: ResultSummary | null): ProjectSummary {
  const { id, name, templateId, updatedAt, environment } = project;
  return {
    id,
    name,
    templateId,
    updatedAt,
    frequencyMHz: environment.frequencyMHz,
    sketch: createSketch(project),
    modelHash: getModelHash(project),
    lastResult: summarizeResult(result),
  };
}

/** Of two entries with one id, the later one wins. */
export function createIndex(entries: IndexEntry[]): ProjectIndex {
  return new Map(entries.map(entry => [entry.id, entry]));
}
