// Builds the release bundle of each platform with Metro and compiles it to Hermes bytecode.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_BYTECODE_BYTES = 6_000_000;
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const projectDirectory = path.join(import.meta.dirname, '..');
const outputDirectory = path.join(projectDirectory, 'build');

function buildBundle(platform, bundlePath) {
  const options = {
    '--platform': platform,
    '--dev': 'false',
    '--entry-file': 'index.js',
    '--bundle-output': bundlePath,
    '--sourcemap-output': `${bundlePath}.map`,
  };
  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'bundle',
      ...Object.entries(options).flat(),
    ],
    {
      cwd: projectDirectory,
    },
  );
}

function assertNoDevelopmentCode(bundlePath) {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const developmentSources = sources
    .map(source => path.relative(projectDirectory, source))
    .filter(source => /^(dev|server|tests)[\\/]/.test(source));
  if (developmentSources.length > 0) {
    throw new Error(
      `${bundlePath} must not contain ${developmentSources.join(', ')}`,
    );
  }
}

/** Returns the size of the bytecode in bytes. */
function compileBytecode(bundlePath) {
  const compilerPath = path.join(
    projectDirectory,
    'node_modules/hermes-compiler/hermesc',
    HERMESC_PATHS[process.platform],
  );
  const bytecodePath = `${bundlePath}.hbc`;
  // These are the flags of React Native's release builds.
  execFileSync(compilerPath, [
    '-O',
    '-output-source-map',
    '-w',
    '-emit-binary',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  return statSync(bytecodePath).size;
}

mkdirSync(outputDirectory, { recursive: true });
for (const platform of ['android', 'ios']) {
  const bundlePath = path.join(outputDirectory, `${platform}.jsbundle`);
  buildBundle(platform, bundlePath);
  assertNoDevelopmentCode(bundlePath);
  const byteCount = compileBytecode(bundlePath);
  console.log(`${platform}: ${byteCount} bytes of Hermes bytecode`);
  if (byteCount > MAX_BYTECODE_BYTES) {
    throw new Error(
      `${platform} bytecode must be at most ${MAX_BYTECODE_BYTES} bytes, received ${byteCount}`,
    );
  }
}
