import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { findBundleViolations } from './findBundleViolations';

type ExportMetadata = {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
};

const EXPORT_DIRECTORY = path.join(__dirname, '../dist');
const BYTES_PER_MEGABYTE = 1_000_000;

function readExportedJson<Value>(relativePath: string): Value {
  return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, relativePath), 'utf8'));
}

function formatTotalSize(relativePaths: string[]): string {
  const byteCount = [...new Set(relativePaths)]
    .map((relativePath) => statSync(path.join(EXPORT_DIRECTORY, relativePath)).size)
    .reduce((total, size) => total + size, 0);
  return `${(byteCount / BYTES_PER_MEGABYTE).toFixed(2)} MB`;
}

const { fileMetadata } = readExportedJson<ExportMetadata>('metadata.json');

for (const platform of ['ios', 'android']) {
  const { bundle, assets } = fileMetadata[platform];
  const assetPaths = assets.map((asset) => asset.path);
  console.log(
    `${platform}: bundle ${formatTotalSize([bundle])}, assets ${formatTotalSize(assetPaths)}`,
  );

  const { sources } = readExportedJson<{ sources: string[] }>(`${bundle}.map`);
  for (const violation of findBundleViolations(sources)) {
    console.error(`${platform}: ${violation}`);
    process.exitCode = 1;
  }
}
