import { readdirSync, readFileSync } from 'node:fs';
import { name as componentName } from '../../app.json';
import { version } from '../../package.json';
import { COLORS_BY_SCHEME } from '../../src/components/theme/colors';

// The native projects repeat values that JavaScript defines, and no compiler compares the copies.

const XCODE_PROJECT_PATH = 'ios/Wirelobe.xcodeproj/project.pbxproj';
const FONT_FILE_NAMES = readdirSync('assets/fonts').filter(name => name.endsWith('.ttf'));

/** The distinct values of the first capture group of pattern in the file, sorted. */
function findValues(path, pattern) {
  const matches = [...readFileSync(path, 'utf8').matchAll(pattern)];
  return [...new Set(matches.map(match => match[1]))].sort();
}

test.each([
  ['android/app/build.gradle', /versionName "(.+)"/g],
  [XCODE_PROJECT_PATH, /MARKETING_VERSION = (.+);/g],
])('%s has the version of package.json', (path, pattern) => {
  expect(findValues(path, pattern)).toEqual([version]);
});

test.each([
  ['android/app/src/main/java/app/wirelobe/MainActivity.kt', /getMainComponentName.+"(.+)"/g],
  ['ios/Wirelobe/SceneDelegate.swift', /withModuleName: "(.+)"/g],
])('%s starts the component that index.js registers', (path, pattern) => {
  expect(findValues(path, pattern)).toEqual([componentName]);
});

test.each([
  ['ios/Wirelobe/Info.plist', />(.+\.ttf)</g],
  [XCODE_PROJECT_PATH, /(\S+\.ttf) in Resources \*\/,/g],
])('%s lists every font', (path, pattern) => {
  expect(findValues(path, pattern)).toEqual(FONT_FILE_NAMES);
});

test("Android's assets contain every font", () => {
  expect(readdirSync('android/app/src/main/assets/fonts')).toEqual(FONT_FILE_NAMES);
});

test.each([
  ['light', 'values'],
  ['dark', 'values-night'],
])("Android's %s launch screen has the theme's background color", (scheme, directoryName) => {
  const path = `android/app/src/main/res/${directoryName}/colors.xml`;
  expect(findValues(path, /"window_background">(.+)</g)).toEqual([
    COLORS_BY_SCHEME[scheme].background,
  ]);
});

test.each(['light', 'dark'])("iOS's %s launch screen has the theme's background color", scheme => {
  const path = 'ios/Wirelobe/Images.xcassets/LaunchBackground.colorset/Contents.json';
  const { colors } = JSON.parse(readFileSync(path, 'utf8'));
  const { color } = colors.find(entry => (entry.appearances?.[0].value ?? 'light') === scheme);
  const { red, green, blue } = color.components;
  expect(`#${red}${green}${blue}`.replaceAll('0x', '')).toBe(COLORS_BY_SCHEME[scheme].background);
});
