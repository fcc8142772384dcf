import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const OUTPUT_DIRECTORY = path.resolve('.cache/native');

/** Runs `command` in mobile/ and returns its output. The error of a failed command includes its stderr. */
export function runCommand(
  command: string,
  parameters: string[],
  variables: Record<string, string> = {},
): string {
  const env = { ...process.env, ...variables };
  return execFileSync(command, parameters, { cwd: 'mobile', env, encoding: 'utf8', stdio: 'pipe' });
}

export function readText(filePath: string): string {
  return readFileSync(filePath, 'utf8');
}

/** Returns the paths under `directory`, at any depth, that match `pattern`. */
export function listFiles(directory: string, pattern: RegExp): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .map(relativePath => path.join(directory, relativePath))
    .filter(filePath => pattern.test(filePath));
}
