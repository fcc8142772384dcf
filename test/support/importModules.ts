import { readdir } from 'node:fs/promises';
import path from 'node:path';

/** Imports every file in `directoryUrl`, and returns the exports whose "file/export" name contains one of `filters`, or all. */
export async function importModules<Value>(directoryUrl: URL, filters: string[]) {
  const entries: { fileName: string; exportName: string; value: Value }[] = [];
  for (const file of await readdir(directoryUrl)) {
    const moduleExports: Record<string, Value> = await import(new URL(file, directoryUrl).href);
    entries.push(
      ...Object.entries(moduleExports).map(([exportName, value]) => ({
        fileName: path.parse(file).name,
        exportName,
        value,
      })),
    );
  }
  return entries.filter(
    ({ fileName, exportName }) =>
      filters.length === 0 || filters.some(filter => `${fileName}/${exportName}`.includes(filter)),
  );
}
