import fc from 'fast-check';
import { COMPLETE_PROJECT } from '../../../test/storage/completeProject';
import { replaceNumbers } from '../../../test/storage/replaceNumbers';
import { createProjectRecord, projectRecordSchema } from './projectRecord';
import { parseRecord, serializeRecord } from './records';

const record = JSON.parse(serializeRecord(createProjectRecord(COMPLETE_PROJECT)));

function readBack(project) {
  return parseRecord(serializeRecord(createProjectRecord(project)), projectRecordSchema).value;
}

test('a project reads back equal', () => {
  expect(readBack(COMPLETE_PROJECT)).toStrictEqual(COMPLETE_PROJECT);
});

test.each([NaN, Infinity, -Infinity, -1.5, 0, Number.MAX_VALUE, Number.MIN_VALUE])(
  'every numeric field reads back %p',
  number => {
    const project = replaceNumbers(COMPLETE_PROJECT, number);
    expect(readBack(project)).toEqual(project);
  },
);

test('any text reads back', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), comment => {
      expect(readBack({ ...COMPLETE_PROJECT, comment }).comment).toBe(comment);
    }),
  );
});

test('the record has the environment as fields of the project', () => {
  expect(record).toMatchObject({ schemaVersion: 1, frequencyMHz: 14.2, groundType: 'real' });
});

test('wires, sources and loads are stored with id, projectId and index', () => {
  const projectId = COMPLETE_PROJECT.id;
  expect(record.wires[1]).toMatchObject({ id: 'wire-1', projectId, index: 1 });
  expect(record.sources[0]).toMatchObject({ id: 'source-0', projectId, index: 0 });
  expect(record.loads[1]).toMatchObject({ id: 'load-1', projectId, r: 5, l: 0, c: 0, x: -30 });
});

test.each([
  ['truncated JSON', JSON.stringify(record).slice(0, -20)],
  ['null', 'null'],
  ['no schemaVersion', JSON.stringify({ ...record, schemaVersion: undefined })],
  ['a null coordinate', JSON.stringify({ ...record, wires: [{ ...record.wires[0], x1: null }] })],
  ['an unknown ground type', JSON.stringify({ ...record, groundType: 'wet' })],
  ['an invalid date', JSON.stringify({ ...record, updatedAt: 'yesterday' })],
])('a record with %s is corrupt', (_, text) => {
  expect(parseRecord(text, projectRecordSchema)).toEqual({ status: 'corrupt' });
});
