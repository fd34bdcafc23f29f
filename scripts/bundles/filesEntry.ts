import './installPolyfills';
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { NIL as NIL_UUID } from 'uuid';
import { exportSweepCsv } from '../../src/services/formats/exportSweepCsv';
import { exportMaa } from '../../src/services/formats/maa/exportMaa';
import { importMaa } from '../../src/services/formats/maa/importMaa';
import { exportNec } from '../../src/services/formats/nec/exportNec';
import { exportTouchstone } from '../../src/services/formats/touchstone/exportTouchstone';
import { parseMeasurement } from '../../src/services/formats/touchstone/readMeasurement';
import { getModelHash } from '../../src/services/model/modelHash';
import type { Project } from '../../src/services/model/types';
import { summarizeProject } from '../../src/services/storage/projectIndex';
import { createProjectRecord, projectRecordSchema } from '../../src/services/storage/projectRecord';
import { parseRecord, serializeRecord } from '../../src/services/storage/records';

const SWEEP_POINTS = [
  { frequencyMHz: 7, zR: 50, zX: 0, swr: 1, gainDbi: 2.15, fbDb: 0 },
  { frequencyMHz: 7.2, zR: 100, zX: 0, swr: 2, gainDbi: 2.15, fbDb: 0 },
];

function importProject(bytes: Uint8Array): Project {
  const measurementFile = exportTouchstone('Sweep', SWEEP_POINTS);
  const createdAt = new Date(0).toISOString();
  return {
    // A picked file arrives from the native side as base64.
    ...importMaa(fromBase64(toBase64(bytes)), 'sample.maa').draft,
    id: NIL_UUID,
    createdAt,
    updatedAt: createdAt,
    lastResultId: null,
    measurement: parseMeasurement(measurementFile.bytes, measurementFile.fileName),
    completedCutIds: [],
  };
}

function storeAndRead(project: Project): Project {
  const outcome = parseRecord(serializeRecord(createProjectRecord(project)), projectRecordSchema);
  if (outcome.status !== 'valid') throw new Error(`Unreadable record: status=${outcome.status}`);
  return outcome.value;
}

/** Imports each .maa file, stores and reads its record, and exports it in every format. */
export default function processFiles(files: number[][]): object[] {
  return files.map(bytes => {
    const project = storeAndRead(importProject(Uint8Array.from(bytes)));
    return {
      project,
      summary: summarizeProject(project, null),
      modelHash: getModelHash(project),
      exports: [exportMaa(project), exportNec(project), exportSweepCsv(project.name, SWEEP_POINTS)],
    };
  });
}
