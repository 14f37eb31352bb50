import { transformFileSync } from '@babel/core';
import { NativeModules } from 'react-native';
import { resolveBuildConfig } from '../../src/native/buildConfig';

const getDebugApiUrl = (scriptURL, settings = {}) => {
    NativeModules.SourceCode.getConstants = () => ({ scriptURL });
    return resolveBuildConfig(settings, true).apiUrl;
};

test.each([
    ['a simulator', 'http://localhost:8081/index.bundle?platform=ios', 'http://localhost:3000'],
    ['an emulator', 'http://10.0.2.2:8081/index.bundle?platform=android', 'http://10.0.2.2:3000'],
    ['a device', 'http://192.168.1.20:8081/index.bundle?platform=ios', 'http://192.168.1.20:3000'],
    ['an embedded bundle', 'file:///main.jsbundle', 'http://localhost:3000'],
])('a debug build finds the dev API from %s', (_name, scriptUrl, apiUrl) => {
    expect(getDebugApiUrl(scriptUrl)).toBe(apiUrl);
});

test('a configured address wins in a debug build', () => {
    expect(getDebugApiUrl('http://localhost:8081/', { apiUrl: 'http://localhost:4000' })).toBe(
        'http://localhost:4000',
    );
});

test('a release build takes an https address, without its trailing slash', () => {
    expect(resolveBuildConfig({ apiUrl: 'https://api.example.com/' }, false).apiUrl).toBe(
        'https://api.example.com',
    );
});

test.each([undefined, 'http://api.example.com'])('a release build refuses the address %s', apiUrl => {
    expect(() => resolveBuildConfig({ apiUrl }, false)).toThrow(`MATSIDE_API_URL=${apiUrl}`);
});

test('Babel replaces the variables of buildSettings.js', () => {
    const { code } = transformFileSync(require.resolve('../../src/native/buildSettings'));

    expect(code).not.toContain('process.env');
});
