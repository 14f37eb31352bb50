import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import { describe, expect, test } from 'vitest';
import { listFiles, listMatches, readText } from './projectFiles.js';

const SOURCE_DIRECTORY = 'android/app/src/main';

const HEALTH_PERMISSIONS = {
    StepsRecord: 'READ_STEPS',
    ExerciseSessionRecord: 'READ_EXERCISE',
    SleepSessionRecord: 'READ_SLEEP',
    NutritionRecord: 'READ_NUTRITION',
    WeightRecord: 'READ_WEIGHT',
    BodyFatRecord: 'READ_BODY_FAT',
    LeanBodyMassRecord: 'READ_LEAN_BODY_MASS',
};

const parser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '', removeNSPrefix: true });
const { manifest } = parser.parse(readText(`${SOURCE_DIRECTORY}/AndroidManifest.xml`));
const { application } = manifest;
const permissions = manifest['uses-permission'].map(({ name }) => name.replace('android.permission.', ''));
const readKotlin = filePath => readText(`${SOURCE_DIRECTORY}/java/app/matside/${filePath}`);

/** Returns `<type>/<name>` for each resource file and for each entry of a values file. */
const listResources = () =>
    listFiles(`${SOURCE_DIRECTORY}/res`, '.xml').flatMap(filePath => {
        const [type] = path.basename(path.dirname(filePath)).split('-');
        if (type !== 'values') {
            return `${type}/${path.parse(filePath).name}`;
        }
        const entries = [...readText(filePath).matchAll(/<(string|color|style) name="(\w+)"/g)];
        return entries.map(([, entryType, name]) => `${entryType}/${name}`);
    });

describe('manifest', () => {
    test('it declares exactly the health permissions that the module reads', () => {
        const recordTypes = listMatches(readKotlin('health/HealthReader.kt'), /(\w+Record)::class/g);

        expect(permissions.filter(name => name.startsWith('health.')).sort()).toEqual(
            recordTypes.map(recordType => `health.${HEALTH_PERMISSIONS[recordType]}`).sort(),
        );
    });

    test.each([
        'INTERNET',
        'VIBRATE',
        'POST_NOTIFICATIONS',
        'SCHEDULE_EXACT_ALARM',
        ...listMatches(readText('src/native/permissions.js'), /PERMISSIONS\.ANDROID\.(\w+)/g),
    ])('it declares %s', name => {
        expect(permissions).toContain(name);
    });

    test('Health Connect finds the rationale before and from Android 14', () => {
        const actions = [...application.activity, application['activity-alias']]
            .filter(component => component.exported === 'true')
            .map(component => component['intent-filter'].action.name);

        expect(actions).toEqual(
            expect.arrayContaining([
                'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE',
                'android.intent.action.VIEW_PERMISSION_USAGE',
            ]),
        );
    });

    test.each([application, ...application.activity].map(({ name }) => name))('the class %s exists', name => {
        expect(readKotlin(`${name.replaceAll('.', '/')}.kt`)).toContain(`class ${name.split('.').at(-1)} `);
    });

    test('backups and transfers to another phone are off', () => {
        expect(application).toMatchObject({
            allowBackup: 'false',
            dataExtractionRules: '@xml/data_extraction_rules',
        });
    });

    test('cleartext follows the placeholder that is false in a release', () => {
        expect(application.usesCleartextTraffic).toBe('${usesCleartextTraffic}');
    });
});

test('every resource that XML, Kotlin or a notification refers to exists', () => {
    const readAll = extension => listFiles(SOURCE_DIRECTORY, extension).map(readText).join('\n');
    const references = [
        ...listMatches(readAll('.xml'), /[">]@(\w+\/\w+)/g),
        ...listMatches(readAll('.kt'), /(?<![.\w])R\.(\w+\.\w+)/g).map(name => name.replace('.', '/')),
        ...listMatches(readText('src/native/notifeeContent.js'), /smallIcon: '(\w+)'/g).map(
            name => `drawable/${name}`,
        ),
    ];

    // AppCompat provides the resources named abc_*.
    expect(listResources()).toEqual(
        expect.arrayContaining(references.filter(name => !name.includes('/abc_'))),
    );
});

test('the application registers the health package', () => {
    expect(readKotlin('MainApplication.kt')).toContain('HealthSourcePackage()');
});

test('minSdkVersion allows the Health Connect client', () => {
    const [minSdkVersion] = listMatches(readText('android/build.gradle'), /minSdkVersion = (\d+)/g);

    expect(Number(minSdkVersion)).toBeGreaterThanOrEqual(26);
});
