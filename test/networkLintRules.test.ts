import type { ESLint } from 'eslint';
import { spawnSync } from 'node:child_process';
import path from 'node:path';

const PROJECT_DIRECTORY = path.dirname(__dirname);

const NETWORK_STATEMENTS = [
  "import 'expo/fetch';",
  "import { getExpoPushTokenAsync } from 'expo-notifications';",
  'fetch(url);',
  'globalThis.fetch(url);',
  'new XMLHttpRequest();',
  'new WebSocket(url);',
  'new EventSource(url);',
  'navigator.sendBeacon(url);',
  'File.downloadFileAsync(url, directory);',
];

let messages: ESLint.LintResult['messages'];

// ESLint loads its configuration with a dynamic import, which Jest's module system lacks.
beforeAll(() => {
  const { stdout } = spawnSync(
    process.execPath,
    [
      'node_modules/eslint/bin/eslint.js',
      '--stdin',
      '--stdin-filename=services/example.ts',
      '--format=json',
    ],
    { cwd: PROJECT_DIRECTORY, input: NETWORK_STATEMENTS.join('\n'), encoding: 'utf8' },
  );
  [{ messages }] = JSON.parse(stdout);
});

it.each(NETWORK_STATEMENTS)('rejects `%s` in app code', (statement) => {
  expect(messages).toContainEqual(
    expect.objectContaining({
      line: NETWORK_STATEMENTS.indexOf(statement) + 1,
      severity: 2,
      message: expect.stringContaining('App code must not use the network.'),
    }),
  );
});
