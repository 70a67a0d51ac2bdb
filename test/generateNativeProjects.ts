import { execFileSync } from 'node:child_process';
import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';

const PROJECT_DIRECTORY = path.dirname(__dirname);
const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'constants', 'plugins'];

/** Runs `expo prebuild` offline in `outputDirectory`. It needs neither platform's SDK. */
export function generateNativeProjects(outputDirectory: string) {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_DIRECTORY, input), path.join(outputDirectory, input), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
    'junction',
  );

  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: outputDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
}
