import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

type SourceFile = { relativePath: string; contents: string };

/** Writes `contents` to `relativePath` under android/app/src. */
export const withAndroidSourceFile: ConfigPlugin<SourceFile> = (
  config,
  { relativePath, contents },
) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const filePath = path.join(modConfig.modRequest.platformProjectRoot, 'app/src', relativePath);
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFile(filePath, contents);
      return modConfig;
    },
  ]);
