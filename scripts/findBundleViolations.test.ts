import { findBundleViolations } from './findBundleViolations';

const FONT_SOURCES = [
  'Ionicons',
  'CormorantGaramond_500Medium_Italic',
  'CormorantGaramond_600SemiBold',
  'DMSans_400Regular',
  'DMSans_500Medium',
  'DMSans_600SemiBold',
].map((name) => `/node_modules/fonts/${name}.ttf`);

it.each([
  '/App.tsx',
  '/node_modules/library/dev/index.js',
  '/node_modules/fonts/MaterialSymbols_400Regular.ttf',
])('accepts %s', (source) => {
  expect(findBundleViolations([...FONT_SOURCES, source])).toEqual([]);
});

it.each([
  '/dev/fakes/fakeServices.ts',
  '/test/builders.ts',
  '/bench/run.ts',
  '/node_modules/react-native-web/dist/index.js',
])('rejects %s', (source) => {
  expect(findBundleViolations([...FONT_SOURCES, source])).toEqual([
    `source ${source} must not ship`,
  ]);
});

it('rejects an unused font', () => {
  const sources = [...FONT_SOURCES, '/node_modules/fonts/FontAwesome.ttf'];

  expect(findBundleViolations(sources)).toEqual(['font FontAwesome is unused']);
});

it('rejects a bundle that lacks a font in use', () => {
  expect(findBundleViolations(FONT_SOURCES.slice(1))).toEqual(['font Ionicons is missing']);
});
