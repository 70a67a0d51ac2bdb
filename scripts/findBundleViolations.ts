import path from 'node:path';

import { fonts } from '../constants/theme';

const UNSHIPPED_SOURCE = /^\/?(dev|test|e2e|bench|scripts)\/|node_modules\/react-native-web\//;
const FONT_SOURCE = /\.(ttf|otf)$/;
const EXPECTED_FONT_NAMES: string[] = [...Object.values(fonts), 'Ionicons'];
/** expo-router always imports this font on Android, for native tabs. It has no option to omit it. */
const ROUTER_FONT_NAME = 'MaterialSymbols_400Regular';

/** Describes what is wrong with a bundle, given the `sources` of its source map. */
export function findBundleViolations(sources: string[]): string[] {
  const sourcePaths = sources.map((source) => source.replaceAll('\\', '/'));
  const fontNames = sourcePaths
    .filter((sourcePath) => FONT_SOURCE.test(sourcePath))
    .map((sourcePath) => path.parse(sourcePath).name);

  return [
    ...sourcePaths
      .filter((sourcePath) => UNSHIPPED_SOURCE.test(sourcePath))
      .map((sourcePath) => `source ${sourcePath} must not ship`),
    ...fontNames
      .filter((name) => !EXPECTED_FONT_NAMES.includes(name) && name !== ROUTER_FONT_NAME)
      .map((name) => `font ${name} is unused`),
    ...EXPECTED_FONT_NAMES.filter((name) => !fontNames.includes(name)).map(
      (name) => `font ${name} is missing`,
    ),
  ];
}
