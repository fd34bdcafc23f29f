import { buildGraph, loadConfig, mergeConfig } from 'metro';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { isAbsolute, join } from 'node:path';
import { PROJECT_DIRECTORY } from './projectDirectory';

const OUTPUT_PATH = join(PROJECT_DIRECTORY, 'src/screens/licenses/licenses.json');
const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules[\\/](@[^\\/]+[\\/])?[^\\/]+/;
const LICENSE_FILE_PATTERN = /^(licen[cs]e|copying|notice)/i;

interface License {
  name: string;
  version: string;
  licenseId: string;
  paragraphs: string[];
}

/** Joins hard-wrapped lines, so that the text wraps at the width of the screen. */
function readParagraphs(path: string): string[] {
  return readFileSync(path, 'utf8')
    .replace(/^[-=]{3,}\s*$/gm, '')
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .filter(paragraph => paragraph !== '');
}

/** For a package that declares MIT but publishes no file: the standard terms, from another's. */
function readMitTerms(): string[] {
  const paragraphs = readParagraphs(join(PROJECT_DIRECTORY, 'node_modules/react-native/LICENSE'));
  return paragraphs.slice(paragraphs.findIndex(paragraph => paragraph.startsWith('Permission')));
}

function readPackageLicense(directory: string): License {
  const manifest = JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8'));
  const { name, version, license: licenseId } = manifest;
  const paragraphs = readdirSync(directory)
    .filter(fileName => LICENSE_FILE_PATTERN.test(fileName))
    .flatMap(fileName => readParagraphs(join(directory, fileName)));
  if (paragraphs.length === 0 && licenseId === 'MIT') {
    paragraphs.push(`Copyright (c) the authors of ${name}`, ...readMitTerms());
  }
  if (paragraphs.length === 0 || typeof licenseId !== 'string') {
    throw new Error(`Expected a license id and file: package=${name}, license=${licenseId}`);
  }
  return { name, version, licenseId, paragraphs };
}

/** The packages with a module in a release bundle. Most of the dependency tree is build tools. */
async function findBundledPackageDirectories(): Promise<string[]> {
  const config = await mergeConfig(await loadConfig({ cwd: PROJECT_DIRECTORY }), {
    reporter: { update: () => {} },
  });
  const entries = [join(PROJECT_DIRECTORY, 'index.js')];
  const directories = new Set<string>();
  for (const platform of ['android', 'ios']) {
    const graph = await buildGraph(config, { entries, platform, dev: false });
    for (const modulePath of graph.dependencies.keys()) {
      const directory = modulePath.match(PACKAGE_DIRECTORY_PATTERN)?.[0];
      // A worklet's module has a `virtual:` path.
      if (directory && isAbsolute(directory)) directories.add(directory);
    }
  }
  return [...directories];
}

async function generateLicenses(): Promise<void> {
  const fontLicense: License = {
    name: 'IBM Plex Sans',
    version: '',
    licenseId: 'OFL-1.1',
    paragraphs: readParagraphs(join(PROJECT_DIRECTORY, 'assets/fonts/OFL.txt')),
  };
  const packageLicenses = (await findBundledPackageDirectories())
    .map(readPackageLicense)
    .sort((first, second) => first.name.localeCompare(second.name, 'en'));
  writeFileSync(OUTPUT_PATH, `${JSON.stringify([fontLicense, ...packageLicenses], null, 2)}\n`);
  console.log(`Wrote ${packageLicenses.length + 1} licenses to ${OUTPUT_PATH}`);
}

void generateLicenses();
