import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import { listNativeLibraries } from '../../scripts/bundles/reactNativeCli';

const PERMISSION_TAGS = ['uses-permission', 'uses-permission-sdk-23'];

const parser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' });

function readPermissions(manifestPath) {
  const { manifest } = parser.parse(readFileSync(manifestPath, 'utf8'));
  return PERMISSION_TAGS.flatMap(tag => manifest[tag] ?? []).map(element => ({
    name: element['android:name'],
    isRemoval: element['tools:node'] === 'remove',
  }));
}

/** A library's Gradle script can select any manifest outside its debug source sets. */
function findReleaseManifests(sourceDirectory) {
  return readdirSync(sourceDirectory, { recursive: true })
    .filter(path => /AndroidManifest\w*\.xml$/.test(path) && !/^(build|src.debug)/.test(path))
    .map(path => join(sourceDirectory, path));
}

test('the release manifest removes exactly the permissions that linked libraries declare', async () => {
  const libraries = await listNativeLibraries();
  const sourceDirectories = [
    'node_modules/react-native/ReactAndroid',
    ...libraries.flatMap(library => library.platforms.android?.sourceDir ?? []),
  ];
  const declared = sourceDirectories.flatMap(findReleaseManifests).flatMap(readPermissions);
  const removed = readPermissions('android/app/src/release/AndroidManifest.xml');
  expect(new Set(removed.map(({ name }) => name))).toEqual(
    new Set(declared.map(({ name }) => name)),
  );
});

test.each(['main', 'release'])("the app's %s manifest requests no permission", sourceSet => {
  const permissions = readPermissions(`android/app/src/${sourceSet}/AndroidManifest.xml`);
  expect(permissions.filter(({ isRemoval }) => !isRemoval)).toEqual([]);
});
