import { generateFromForm } from '../../../test/support/templateModels';
import { exportMaa } from '../formats/maa/exportMaa';
import { importMaa } from '../formats/maa/importMaa';
import { computeGammaError } from '../rf/swr';
import { analyzeModel } from '../solver/analyzeModel';
import { NO_OP_CONTROL } from '../solver/jobControl';
import { validateModel } from '../solver/validation/validateModel';
import { listTemplateBands } from './templateBands';
import { TEMPLATES } from './templateRegistry';

/**
 * Peak gain in lossless wire, in free space or, for the vertical, over perfect ground. The figures
 * are from nec2c 1.3 where its average gain test is within 5%, and otherwise from pymininec.
 */
const EXPECTED_GAINS_DBI = {
  'half-wave-dipole': 2.1,
  'inverted-v': 1.9,
  'end-fed-half-wave': 2.1,
  'off-center-fed-dipole': 2.1,
  'folded-dipole': 2.2,
  'trap-dipole': 2.0,
  bowtie: 2.0,
  'dual-element-dipole': 6.2,
  'moxon-rectangle': 6.0,
  'yagi-3-element': 7.1,
  'long-yagi': 13.9,
  lpda: 8.3,
  'ground-plane': 1.9,
  'j-pole': 2.8,
  'slim-jim': 2.8,
  discone: 1.7,
  'ground-mounted-vertical': 5.2,
  'delta-loop': 3.0,
  'magnetic-loop': 1.7,
  'quad-1-element': 3.4,
  'quad-2-element': 7.1,
  'quad-3-element': 9.5,
  'quad-4-element': 10.4,
  hentenna: 5.1,
  helical: 11.3,
  cantenna: 8.6,
};
const WIRE_GRID_TEMPLATE_IDS = ['helical', 'cantenna'];
const HF_WIRE_TEMPLATE_IDS = [
  'half-wave-dipole',
  'inverted-v',
  'end-fed-half-wave',
  'off-center-fed-dipole',
  'folded-dipole',
  'moxon-rectangle',
  'ground-plane',
  'delta-loop',
  'quad-1-element',
  'quad-2-element',
];

async function generateAndAnalyze(templateId, enteredValues) {
  const { draft } = await generateFromForm(templateId, enteredValues);
  return { draft, analysis: analyzeModel(draft, 'none', NO_OP_CONTROL) };
}

describe.each(TEMPLATES)('$id', template => {
  const maxSwr = template.id === 'cantenna' ? 2.5 : 2;
  const bands = listTemplateBands(template, 1);
  let generated;
  beforeAll(async () => {
    generated = await generateAndAnalyze(template.id);
  });

  test(`has an SWR under ${maxSwr} at its defaults`, () => {
    expect(generated.analysis.swr).toBeLessThan(maxSwr);
  });

  test('has no geometry warning at its defaults', () => {
    expect(validateModel(generated.draft).warnings).toEqual([]);
  });

  test('has the gain that other solvers give', async () => {
    const { draft } = await generateFromForm(template.id, { earthLossOhm: 0 });
    const groundType = draft.environment.groundType === 'free' ? 'free' : 'perfect';
    const environment = { ...draft.environment, groundType, conductorMaterial: 'lossless' };
    const { gainDbi } = analyzeModel({ ...draft, environment }, 'cuts', NO_OP_CONTROL);
    const toleranceDb = WIRE_GRID_TEMPLATE_IDS.includes(template.id) ? 1 : 0.5;
    expect(Math.abs(gainDbi - EXPECTED_GAINS_DBI[template.id])).toBeLessThan(toleranceDb);
  });

  test.each([bands[0], bands[Math.floor(bands.length / 2)], bands.at(-1)])(
    `has an SWR under ${maxSwr} on $name`,
    async band => {
      const { analysis } = await generateAndAnalyze(template.id, { frequencyMHz: band.designMHz });
      expect(analysis.swr).toBeLessThan(maxSwr);
    },
  );

  test('solves to within ΔΓ 0.02 after export and import', () => {
    const { draft, analysis } = generated;
    const { bytes, fileName } = exportMaa(draft).file;
    const importedAnalysis = analyzeModel(importMaa(bytes, fileName).draft, 'none', NO_OP_CONTROL);
    expect(computeGammaError(importedAnalysis, analysis, analysis.refImpedanceOhm)).toBeLessThan(
      0.02,
    );
  });
});

describe.each([7.1, 14.2, 28.5])('8 m over average ground at %f MHz', frequencyMHz => {
  test.each(HF_WIRE_TEMPLATE_IDS)('%s has an SWR under 2', async templateId => {
    const { analysis } = await generateAndAnalyze(templateId, { frequencyMHz, groundHeightM: 8 });
    expect(analysis.swr).toBeLessThan(2);
  });
});
