import { TEMPLATES } from '../../src/services/templates/templateRegistry';
import { parseAnalyzeOptions } from './analyzeOptions';

test('"--template all" lists every template', () => {
  expect(parseAnalyzeOptions(['--template', 'all']).inputs).toHaveLength(TEMPLATES.length);
});

test.each([
  ['--parse-only', 'at least one FILE'],
  ['a.maa --fast', '--fast'],
  ['a.maa --method nec', '--method must be galerkin or pointMatching'],
  ['a.maa --frequency 14,2', '--frequency must be 0.01 to 3000'],
  ['a.maa --frequency 0', '--frequency must be 0.01 to 3000'],
  ['a.maa --sweep 13:15', 'START:STOP:COUNT'],
  ['a.maa --sweep 14:14:5', 'STOP must exceed START'],
  ['a.maa --sweep 13:15:202', 'COUNT must be an integer from 2 to 201'],
  ['a.maa --sweep 13:15:3 --parse-only', '--sweep cannot be combined'],
  ['a.maa --template all', '--template cannot be combined'],
])('"%s" is rejected with "%s"', (commandLine, expectedMessage) => {
  expect(() => parseAnalyzeOptions(commandLine.split(' '))).toThrow(expectedMessage);
});
