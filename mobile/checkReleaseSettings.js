// Gradle and Xcode run this before they bundle a release, so that a missing address fails the build.
const REQUIRED_URL_NAMES = ['MATSIDE_API_URL', 'MATSIDE_PRIVACY_URL', 'MATSIDE_TERMS_URL'];

for (const name of REQUIRED_URL_NAMES) {
    const value = process.env[name] ?? '';
    if (!/^https:\/\/[^/]/.test(value)) {
        console.error(`error: a release build requires an https address: ${name}=${value}`);
        process.exitCode = 1;
    }
}
