/** Builds and checks both release bundles. It needs neither platform's SDK. */

import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, statSync } from 'node:fs';
import { relative, sep } from 'node:path';

type Platform = 'android' | 'ios';

interface AutolinkConfig {
  dependencies: Record<string, { platforms: Record<Platform, object | null> } | undefined>;
}

const OUTPUT_DIRECTORY = 'build/bundle';
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function runReactNative(commandLine: string): string {
  const cliArguments = ['node_modules/react-native/cli.js', ...commandLine.split(' ')];
  return execFileSync(process.execPath, cliArguments, { encoding: 'utf8' });
}

/** Returns the paths of the bundled files, relative to the project. */
function buildBundle(platform: Platform): string[] {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;
  runReactNative(
    `bundle --platform ${platform} --dev false --minify false --entry-file index.js ` +
      `--bundle-output ${bundlePath} --sourcemap-output ${bundlePath}.map ` +
      `--assets-dest ${OUTPUT_DIRECTORY}/${platform}-assets`,
  );

  const hermesc = `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`;
  execFileSync(hermesc, ['-w', '-O', '-emit-binary', '-out', bytecodePath, bundlePath]);
  console.log(`${bytecodePath}: ${Math.round(statSync(bytecodePath).size / 1000)} kB`);

  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  return sources.map(source => relative('.', source).replaceAll(sep, '/'));
}

/** A package is native if it ships an Android project. Each such package here also has iOS code. */
function findNativePackages(bundledPaths: string[]): string[] {
  const packageNames = bundledPaths.flatMap(
    path => /^node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(path)?.[1] ?? [],
  );
  return [...new Set(packageNames)].filter(name => existsSync(`node_modules/${name}/android/src`));
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
const { dependencies } = JSON.parse(runReactNative('config')) as AutolinkConfig;

for (const platform of ['android', 'ios'] as const) {
  const bundledPaths = buildBundle(platform);

  const toolingPaths = bundledPaths.filter(path => /^(dev|test|scripts)\//.test(path));
  if (toolingPaths.length > 0) {
    throw new Error(`The ${platform} bundle contains tooling: ${toolingPaths.join(', ')}.`);
  }

  const nativePackages = findNativePackages(bundledPaths);
  const unlinkedPackages = nativePackages.filter(name => !dependencies[name]?.platforms[platform]);
  if (unlinkedPackages.length > 0) {
    throw new Error(`Not autolinked on ${platform}: ${unlinkedPackages.join(', ')}.`);
  }
  console.log(`  autolinked: ${nativePackages.join(', ')}`);
}
