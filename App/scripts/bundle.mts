// Builds both release bundles with the commands that Gradle and Xcode run.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

import { loadBuildSettings } from './buildSettings';
import { isDevCode } from './isDevCode';

const APP = path.resolve(import.meta.dirname, '..');
const ROOT = path.dirname(APP);
const REACT_NATIVE = path.join(ROOT, 'node_modules/.bin/react-native');
const HERMESC = path.join(
  ROOT,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

function run(command: string, args: string[]): void {
  execFileSync(command, args, {
    cwd: APP,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/** Returns the path of the script. Its source map lies beside it. */
function bundle(platform: string): string {
  const folder = path.join(APP, 'build', platform);
  const script = path.join(folder, 'index.bundle');
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder, { recursive: true });
  run(REACT_NATIVE, [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${script}`,
    `--sourcemap-output=${script}.map`,
    `--assets-dest=${folder}`,
  ]);
  return script;
}

/** Returns the size of the bytecode. */
function compile(script: string): number {
  const bytecode = `${script}.hbc`;
  const flags = ['-O', '-w', '-emit-binary', '-output-source-map'];
  run(HERMESC, [...flags, '-out', bytecode, script]);
  return statSync(bytecode).size;
}

/** The paths are relative, because the repository itself may be in a folder named dev. */
function sourcesOf(script: string): string[] {
  const { sources } = JSON.parse(readFileSync(`${script}.map`, 'utf8'));
  return sources.map((source: string) =>
    path.isAbsolute(source) ? path.relative(ROOT, source) : source,
  );
}

console.log(`Bundling for ${loadBuildSettings().appDomain}`);

for (const platform of ['ios', 'android']) {
  const script = bundle(platform);
  const megabytes = compile(script) / 1_000_000;

  console.log(`${platform}: ${megabytes.toFixed(2)} MB of bytecode`);
  for (const source of sourcesOf(script).filter(isDevCode)) {
    console.error(`${platform}: ${source} is dev code and must not ship`);
    process.exitCode = 1;
  }
}
