import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { lightFormat } from 'date-fns/lightFormat';
import * as z from 'zod';
import type { OutputFile, PickedFile } from '../appServices';
import { createTextFile } from '../formats/outputFile';
import type { Project } from '../model/types';
import { normalizeName } from './projectLifecycle';
import { createProjectRecord, projectRecordSchema } from './projectRecord';
import { parseRecord, serializeRecord } from './records';

const BACKUP_FORMAT = 'wirelobe-backup';
/** A backup has no size limit, but reading a video that was picked by mistake exhausts memory. */
const MAX_BYTES_WITHOUT_JSON_EXTENSION = 20_000_000;

const backupSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  projects: z.array(projectRecordSchema.nullable().catch(null)),
});

/** "Export raw data" writes a single project record, which can be restored once it is repaired. */
const restorableSchema = backupSchema.or(
  projectRecordSchema.transform(project => ({ projects: [project] })),
);

export type BackupFileFailure = 'notBackup' | 'corrupt' | 'newerVersion';

export class BackupFileError extends Error {
  override readonly name = 'BackupFileError';
  readonly failure: BackupFileFailure;
  constructor(fileName: string, failure: BackupFileFailure) {
    super(`The file cannot be restored: fileName="${fileName}", failure=${failure}`);
    this.failure = failure;
  }
}

export interface BackupContents {
  projects: Project[];
  /** The number of records in the file that are not valid projects. */
  corruptCount: number;
}

export function createBackupFile(projects: Project[]): OutputFile {
  const createdAt = new Date();
  const text = serializeRecord({
    format: BACKUP_FORMAT,
    createdAt: createdAt.toISOString(),
    projects: projects.map(createProjectRecord),
  });
  const baseName = `Wirelobe backup ${lightFormat(createdAt, 'yyyy-MM-dd')}`;
  return createTextFile(baseName, 'json', text, 'application/json');
}

export async function readBackupFile(file: PickedFile): Promise<BackupContents> {
  const { fileName, sizeBytes } = file;
  if (sizeBytes > MAX_BYTES_WITHOUT_JSON_EXTENSION && !/\.json\b/i.test(fileName)) {
    throw new BackupFileError(fileName, 'notBackup');
  }
  // trim removes the byte order mark that some text editors add.
  const text = utf8toStringLoose(await file.readBytes()).trim();
  const outcome = parseRecord(text, restorableSchema);
  if (outcome.status !== 'valid') {
    const isOwnFile = text.includes(BACKUP_FORMAT) || text.includes('"templateParams"');
    throw new BackupFileError(fileName, isOwnFile ? outcome.status : 'notBackup');
  }
  const projects = outcome.value.projects.flatMap(project =>
    project === null ? [] : { ...project, name: normalizeName(project.name) },
  );
  return { projects, corruptCount: outcome.value.projects.length - projects.length };
}
