import { execFileSync, spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, test } from 'vitest';
import { listFiles, listMatches, MOBILE_DIRECTORY, readText, resolvePath } from './projectFiles.js';

const AUTOLINKING_TIMEOUT_MILLISECONDS = 120_000;

const hasPodspec = name =>
    readdirSync(resolvePath(`node_modules/${name}`)).some(file => file.endsWith('.podspec'));

test(
    'every dependency with native code autolinks on both platforms',
    () => {
        const output = execFileSync(process.execPath, ['node_modules/react-native/cli.js', 'config'], {
            cwd: MOBILE_DIRECTORY,
        });
        const linkedNames = Object.values(JSON.parse(output).dependencies)
            .filter(({ platforms }) => platforms.ios && platforms.android)
            .map(({ name }) => name);
        const nativeNames = Object.keys(JSON.parse(readText('package.json')).dependencies).filter(
            name => name !== 'react-native' && hasPodspec(name),
        );

        expect(linkedNames.sort()).toEqual(nativeNames.sort());
    },
    AUTOLINKING_TIMEOUT_MILLISECONDS,
);

describe('health module', () => {
    const calledMethods = listMatches(readText('src/native/healthSource.js'), /HealthSource\.(\w+)\(/g);
    const bridgedSelectors = listMatches(
        readText('ios/Matside/Health/HealthSource.m'),
        /RCT_EXTERN_METHOD\((.*?reject)\)$/gms,
    ).map(declaration => declaration.match(/\w+:/g).join(''));

    test('Kotlin exports the methods that JavaScript calls', () => {
        const source = readText('android/app/src/main/java/app/matside/health/HealthSourceModule.kt');

        expect(listMatches(source, /@ReactMethod\s+fun (\w+)/g)).toEqual(calledMethods);
    });

    test('Objective-C exports the methods that JavaScript calls', () => {
        expect(bridgedSelectors.map(selector => selector.split(':')[0])).toEqual(calledMethods);
    });

    test('Swift implements each exported selector', () => {
        const source = readText('ios/Matside/Health/HealthSource.swift');

        expect(listMatches(source, /@objc\(([\w:]+:)\)/g)).toEqual(bridgedSelectors);
    });
});

test('every sound that an adapter names is in assets/sounds', () => {
    const adapterSource = listFiles('src/native', '.js').map(readText).join('\n');
    const soundNames = listFiles('assets/sounds', '.wav').map(filePath => path.parse(filePath).name);

    expect(soundNames).toEqual(expect.arrayContaining(listMatches(adapterSource, /'(cue_\w+)/g)));
});

describe('release settings', () => {
    const RELEASE_SETTINGS = {
        MATSIDE_API_URL: 'https://api.example.com',
        MATSIDE_PRIVACY_URL: 'https://example.com/privacy',
        MATSIDE_TERMS_URL: 'https://example.com/terms',
    };
    const runCheck = changes =>
        spawnSync(process.execPath, [resolvePath('checkReleaseSettings.js')], {
            env: { ...RELEASE_SETTINGS, ...changes },
            encoding: 'utf8',
        });

    test('three https addresses pass', () => {
        expect(runCheck({}).status).toBe(0);
    });

    test('an http API address fails the build, and is named', () => {
        expect(runCheck({ MATSIDE_API_URL: 'http://api.example.com' })).toMatchObject({
            status: 1,
            stderr: expect.stringContaining('MATSIDE_API_URL=http://api.example.com'),
        });
    });
});
