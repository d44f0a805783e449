// Builds both release bundles, compiles them with Hermes and checks that they hold no dev code.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const ROOT_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache/bundles');
const EXCLUDED_DIRECTORIES = ['dev', 'e2e', 'test'].map(name =>
  path.join(ROOT_DIRECTORY, name, path.sep),
);
const HERMES_DIRECTORY = path.dirname(require.resolve('hermes-compiler/package.json'));
const HERMESC_PATH = path.join(
  HERMES_DIRECTORY,
  'hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);
const API_URL = 'https://api.example.org';

const runReactNative = (...args) =>
  execFileSync('npx', ['react-native', ...args], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, API_URL },
    stdio: ['ignore', 'ignore', 'inherit'],
  });

const checkBundle = platform => {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  runReactNative(
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  );

  const { sources } = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  const devSources = sources.filter(source =>
    EXCLUDED_DIRECTORIES.some(directory => source.startsWith(directory)),
  );
  if (devSources.length > 0) {
    throw new Error(`The ${platform} bundle contains development files: ${devSources.join(', ')}`);
  }
  if (!fs.readFileSync(bundlePath, 'utf8').includes(API_URL)) {
    throw new Error(`The ${platform} bundle does not contain API_URL=${API_URL}`);
  }

  execFileSync(HERMESC_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  console.log(
    `${platform}: ${(fs.statSync(bytecodePath).size / 1e6).toFixed(1)} MB of Hermes bytecode`,
  );
};

fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
runReactNative('config');
runReactNative(
  'codegen',
  '--platform=all',
  `--outputPath=${path.join(OUTPUT_DIRECTORY, 'codegen')}`,
);
['android', 'ios'].forEach(checkBundle);
