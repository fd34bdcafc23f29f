import { queryProjects } from './projectQuery';

function createSummary(name, frequencyMHz, day, swr, templateId = null) {
  const updatedAt = `2027-01-0${day}T00:00:00.000Z`;
  return { id: name, name, frequencyMHz, templateId, updatedAt, lastResult: swr && { swr } };
}

const SUMMARIES = [
  createSummary('15 m Moxon', 21.2, 3, 1.12),
  createSummary('Café roof', 14.2, 1, null, 'half-wave-dipole'),
  createSummary('2 m portable Yagi', 145, 2, 2.5),
];

function getNames(searchText, sortOrder = 'updatedAt', entries = SUMMARIES) {
  return queryProjects(entries, searchText, { sortOrder, iaruRegion: 1 }).map(({ name }) => name);
}

test.each([
  ['updatedAt', ['15 m Moxon', '2 m portable Yagi', 'Café roof']],
  ['name', ['2 m portable Yagi', '15 m Moxon', 'Café roof']],
  ['frequency', ['Café roof', '15 m Moxon', '2 m portable Yagi']],
  ['swr', ['15 m Moxon', '2 m portable Yagi', 'Café roof']],
])('sorts by %s', (sortOrder, expectedNames) => {
  expect(getNames('', sortOrder)).toEqual(expectedNames);
});

test.each([
  ['MOX', '15 m Moxon'],
  ['yagi portable', '2 m portable Yagi'],
  ['2 m', '2 m portable Yagi'],
  ['cafe', 'Café roof'],
  ['dipole', 'Café roof'],
  ['14,2 MHz', 'Café roof'],
  ['20m', 'Café roof'],
])('the search %j finds only %j', (searchText, expectedName) => {
  expect(getNames(searchText)).toEqual([expectedName]);
});

test('the search text is not a pattern', () => {
  expect(getNames('.*(')).toEqual([]);
});

test('unreadable projects come first', () => {
  const unreadableProject = { id: 'id', name: 'Zepp', failure: 'corrupt' };
  expect(getNames('', 'name', [...SUMMARIES, unreadableProject])[0]).toBe('Zepp');
});
