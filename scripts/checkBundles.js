// Builds the iOS and Android release bundles to Hermes bytecode, and checks their sources and size.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const MOBILE_DIRECTORY = fileURLToPath(new URL('../mobile', import.meta.url));
const HERMESC_DIRECTORIES = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' };
const HERMESC_PATH = path.join(
    MOBILE_DIRECTORY,
    'node_modules/hermes-compiler/hermesc',
    HERMESC_DIRECTORIES[process.platform],
    'hermesc',
);
const MAX_BYTECODE_MEGABYTES = 8;

const runCommand = (command, commandArguments) =>
    execFileSync(command, commandArguments, {
        cwd: MOBILE_DIRECTORY,
        stdio: ['ignore', 'ignore', 'inherit'],
    });

const isDevSource = source =>
    /^(dev|tests)\//.test(path.relative(MOBILE_DIRECTORY, path.resolve(MOBILE_DIRECTORY, source)));

const checkBundle = (platform, outputDirectory) => {
    const [bundlePath, sourceMapPath, bytecodePath] = ['js', 'map', 'hbc'].map(extension =>
        path.join(outputDirectory, `${platform}.${extension}`),
    );
    runCommand('npx', [
        'react-native',
        'bundle',
        `--platform=${platform}`,
        '--dev=false',
        '--minify=false',
        '--entry-file=index.js',
        `--bundle-output=${bundlePath}`,
        `--sourcemap-output=${sourceMapPath}`,
    ]);
    const devSources = JSON.parse(readFileSync(sourceMapPath, 'utf8')).sources.filter(isDevSource);
    if (devSources.length > 0) {
        throw new Error(`The ${platform} bundle contains development files: ${devSources.join(', ')}`);
    }

    // The flags of React Native's release build, which moves debug information to a source map.
    runCommand(HERMESC_PATH, [
        '-w',
        '-O',
        '-emit-binary',
        '-output-source-map',
        '-out',
        bytecodePath,
        bundlePath,
    ]);
    const megabytes = statSync(bytecodePath).size / 1e6;
    console.log(`${platform}: ${megabytes.toFixed(2)} MB of Hermes bytecode, no development file`);
    if (megabytes > MAX_BYTECODE_MEGABYTES) {
        throw new Error(`The ${platform} bundle exceeds ${MAX_BYTECODE_MEGABYTES} MB`);
    }
};

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'matside-bundles-'));
try {
    checkBundle('ios', outputDirectory);
    checkBundle('android', outputDirectory);
} finally {
    rmSync(outputDirectory, { recursive: true });
}
