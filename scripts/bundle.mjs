// Builds each platform's release bundle as Xcode and Gradle do, and checks what it contains.
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';

const MAX_BYTECODE_BYTES = 6_000_000;
const OUTPUT_DIRECTORY = 'build/bundles';
const DEVELOPMENT_DIRECTORIES = ['dev', 'e2e', 'jest'];
// A rule that NativeWind compiled, and that refers to a theme variable.
const STYLE_RULE_PATTERN = /"bg-primary":.{0,80}"--primary"/;
const HERMESC_DIRECTORIES = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`;

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function buildBundle(platform) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;
  const options = {
    platform,
    dev: false,
    minify: false,
    'assets-dest': `${OUTPUT_DIRECTORY}/${platform}-assets`,
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': sourceMapPath,
  };
  const flags = Object.entries(options).map(
    ([name, value]) => `--${name}=${value}`,
  );
  execFileSync(
    'node',
    ['node_modules/react-native/cli.js', 'bundle', ...flags],
    {stdio: 'inherit'},
  );
  // Without -output-source-map the debug information stays in the bytecode.
  execFileSync(
    HERMESC_PATH,
    [
      '-O',
      '-emit-binary',
      '-w',
      '-output-source-map',
      '-out',
      bytecodePath,
      bundlePath,
    ],
    {stdio: 'inherit'},
  );
  return {
    code: readFileSync(bundlePath, 'utf8'),
    sourcePaths: readJson(sourceMapPath).sources,
    bytecodeBytes: statSync(bytecodePath).size,
  };
}

function findProblems({code, sourcePaths, bytecodeBytes}) {
  const {password, accounts} = readJson('dev/testAccounts.json');
  const testLogins = [
    password,
    ...Object.values(accounts).map(({email}) => email),
  ];
  const developmentSources = sourcePaths.filter(sourcePath =>
    DEVELOPMENT_DIRECTORIES.includes(
      path.relative('.', sourcePath).split(path.sep)[0],
    ),
  );
  const problems = [
    ...developmentSources.map(
      sourcePath => `contains the development module ${sourcePath}`,
    ),
    ...testLogins
      .filter(text => code.includes(text))
      .map(text => `contains the test login ${text}`),
  ];
  if (bytecodeBytes > MAX_BYTECODE_BYTES) {
    problems.push(
      `has ${bytecodeBytes} bytes of bytecode; the limit is ${MAX_BYTECODE_BYTES}`,
    );
  }
  if (!STYLE_RULE_PATTERN.test(code)) {
    problems.push(
      "lacks NativeWind's styles; stop other Metro processes in this checkout",
    );
  }
  return problems;
}

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
// Concurrent Metro processes overwrite each other's NativeWind output.
for (const platform of ['ios', 'android']) {
  const bundle = buildBundle(platform);
  console.log(
    `${platform}: ${(bundle.bytecodeBytes / 1e6).toFixed(2)} MB of bytecode`,
  );
  for (const problem of findProblems(bundle)) {
    console.error(`The ${platform} bundle ${problem}`);
    process.exitCode = 1;
  }
}
