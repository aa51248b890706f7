import { compact, uniq } from 'es-toolkit';
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

const SOURCE_MAP_PATHS = ['build/bundles/ios.js.map', 'build/bundles/android.js.map'];

/** Returns the directories of the packages that have JavaScript or native code in a release. */
export function findShippedPackages(): string[] {
  const bundledDirectories = SOURCE_MAP_PATHS.flatMap(readSourcePaths).map(getPackageDirectory);
  return uniq(
    [...compact(bundledDirectories), ...findLinkedPackages()].map(directory =>
      path.resolve(directory),
    ),
  );
}

/** Returns the innermost package that contains `sourcePath`, or undefined for the app's own code. */
export function getPackageDirectory(sourcePath: string): string | undefined {
  return /node_modules\/(.*\/node_modules\/)?(@[^/]+\/)?[^/]+/.exec(sourcePath)?.[0];
}

function readSourcePaths(sourceMapPath: string): string[] {
  if (!existsSync(sourceMapPath)) {
    throw new Error(`sourceMapPath=${sourceMapPath} does not exist; run "npm run bundle" first.`);
  }
  return JSON.parse(readFileSync(sourceMapPath, 'utf8')).sources;
}

function findLinkedPackages(): string[] {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/autolinking'), 'verify', '--json'],
    { encoding: 'utf8' },
  );
  const { dependencies }: { dependencies: { path: string }[] } = JSON.parse(output);
  return dependencies.map(dependency => dependency.path);
}
