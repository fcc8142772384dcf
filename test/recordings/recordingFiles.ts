import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

export function getRecordingPath(...segments: string[]): string {
  const directory = process.env.RECORDINGS_DIRECTORY;
  if (!directory)
    throw new Error(
      'RECORDINGS_DIRECTORY is not set. Set it to the directory of recorded platform responses.',
    );
  return path.resolve(directory, ...segments);
}

export function hasRecording(...segments: string[]): boolean {
  return existsSync(getRecordingPath(...segments));
}

export function readRecording(...segments: string[]) {
  return JSON.parse(readFileSync(getRecordingPath(...segments), 'utf8'));
}
