import assert from 'node:assert';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { z } from 'zod';

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

export function runExpo(projectDirectory: string, args: string[]): void {
  execFileSync('npx', ['expo', ...args], {
    cwd: projectDirectory,
    // Expo's progress goes to standard error, which keeps it out of the benchmark tables.
    stdio: ['ignore', process.stderr, process.stderr],
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_GIT_STATUS: '1',
    },
  });
}

/** Exports the Hermes bundle for `platform`, and returns its size and its source files. */
export function exportBundle(
  projectDirectory: string,
  platform: string,
): { byteCount: number; sourcePaths: string[] } {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'golden-hour-export-'));
  try {
    runExpo(projectDirectory, [
      'export',
      '--platform',
      platform,
      '--source-maps',
      '--output-dir',
      outputDirectory,
    ]);
    const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
    const bundleName = readdirSync(bundleDirectory).find((name) => name.endsWith('.hbc'));
    assert(bundleName, `${bundleDirectory} contains no Hermes bundle`);
    const bundlePath = path.join(bundleDirectory, bundleName);
    const { sources } = sourceMapSchema.parse(
      JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')),
    );
    return { byteCount: statSync(bundlePath).size, sourcePaths: sources };
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}
