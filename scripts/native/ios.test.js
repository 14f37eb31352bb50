import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parse as parsePlist } from 'plist';
import { describe, expect, test } from 'vitest';
import xcode from 'xcode';
import { listFiles, listMatches, readText, resolvePath } from './projectFiles.js';

const info = parsePlist(readText('ios/Matside/Info.plist'));
const { objects } = xcode.project(resolvePath('ios/Matside.xcodeproj/project.pbxproj')).parseSync()
    .hash.project;

// The parser stores a comment under `<id>_comment`, beside each object.
const listEntries = section => Object.entries(objects[section]).filter(([id]) => !id.endsWith('_comment'));

/** A file's path is relative to the group that lists it. */
const getFilePath = fileId => {
    const [, group] = listEntries('PBXGroup').find(([, { children }]) =>
        children.some(({ value }) => value === fileId),
    );
    return path.join('ios', group.path ?? '', objects.PBXFileReference[fileId].path);
};

const listPhaseFiles = section => {
    const [[, phase]] = listEntries(section);
    return phase.files.map(({ value }) => getFilePath(objects.PBXBuildFile[value].fileRef)).sort();
};

describe('Xcode project', () => {
    test('it compiles exactly the source files on disk', () => {
        expect(listPhaseFiles('PBXSourcesBuildPhase')).toEqual(listFiles('ios/Matside', '.swift', '.m'));
    });

    test('it bundles the sounds, the assets, the launch screen and the privacy manifest', () => {
        expect(listPhaseFiles('PBXResourcesBuildPhase')).toEqual([
            ...listFiles('assets/sounds', '.wav'),
            ...listFiles('ios/Matside', '.xcassets', '.storyboard', '.xcprivacy'),
        ]);
    });

    test('the target runs every script phase', () => {
        const [[, target]] = listEntries('PBXNativeTarget');

        expect(target.buildPhases.map(({ value }) => value)).toEqual(
            expect.arrayContaining(listEntries('PBXShellScriptBuildPhase').map(([id]) => id)),
        );
    });

    test('Debug and Release both sign with the entitlements', () => {
        const entitlementPaths = listEntries('XCBuildConfiguration')
            .filter(([, { buildSettings }]) => buildSettings.INFOPLIST_FILE)
            .map(([, { buildSettings }]) => buildSettings.CODE_SIGN_ENTITLEMENTS);

        expect(entitlementPaths).toEqual(['Matside/Matside.entitlements', 'Matside/Matside.entitlements']);
    });
});

describe('property lists', () => {
    test.each([
        'NSCameraUsageDescription',
        'NSPhotoLibraryUsageDescription',
        'NSHealthShareUsageDescription',
        'NSHealthUpdateUsageDescription',
    ])('%s has a text', key => {
        expect(info[key]).toMatch(/Matside/);
    });

    test('HealthKit and time-sensitive timer cues are entitled', () => {
        expect(parsePlist(readText('ios/Matside/Matside.entitlements'))).toMatchObject({
            'com.apple.developer.healthkit': true,
            'com.apple.developer.usernotifications.time-sensitive': true,
        });
    });

    test('the fonts are those of the icon package', () => {
        const fontPaths = listFiles('node_modules/@react-native-vector-icons/ionicons/fonts', '.ttf');

        expect(info.UIAppFonts).toEqual(fontPaths.map(fontPath => path.basename(fontPath)));
    });

    test('arbitrary cleartext is refused', () => {
        expect(info.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
    });

    test('the privacy manifest declares health data, without tracking', () => {
        expect(parsePlist(readText('ios/Matside/PrivacyInfo.xcprivacy'))).toMatchObject({
            NSPrivacyTracking: false,
            NSPrivacyCollectedDataTypes: expect.arrayContaining([
                expect.objectContaining({ NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypeHealth' }),
            ]),
        });
    });
});

describe('assets', () => {
    test('every image that a catalog names exists', () => {
        const imagePaths = listFiles('ios/Matside/Images.xcassets', '.json').flatMap(contentsPath =>
            (JSON.parse(readText(contentsPath)).images ?? []).map(image =>
                path.join(path.dirname(contentsPath), image.filename),
            ),
        );

        expect(imagePaths.filter(imagePath => !existsSync(resolvePath(imagePath)))).toEqual([]);
    });

    test('the app icon is 1024 pixels square with no alpha channel, as the App Store requires', () => {
        const png = readFileSync(resolvePath('ios/Matside/Images.xcassets/AppIcon.appiconset/AppIcon.png'));
        const header = { width: png.readUInt32BE(16), height: png.readUInt32BE(20), colorType: png[25] };

        expect(header).toEqual({ width: 1024, height: 1024, colorType: 2 });
    });
});

test('the scene manifest names a delegate class that exists', () => {
    const [scene] = info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
    const className = scene.UISceneDelegateClassName.replace('$(PRODUCT_MODULE_NAME).', '');

    expect(readText(`ios/Matside/${className}.swift`)).toContain(
        `class ${className}: UIResponder, UIWindowSceneDelegate`,
    );
});

test('the Podfile sets up each permission that the app requests', () => {
    const requested = listMatches(readText('src/native/permissions.js'), /PERMISSIONS\.IOS\.(\w+)/g);
    const [, setupList] = /setup_permissions\(\[(.*?)\]\)/s.exec(readText('ios/Podfile'));

    expect(listMatches(setupList.toUpperCase(), /'(\w+)'/g)).toEqual(
        requested.map(name => name.replaceAll('_', '')),
    );
});
