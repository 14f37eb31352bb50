const { mkdirSync } = require('node:fs');
const path = require('node:path');
const Metro = require('metro');
const { BUNDLE_PATH } = require('./pageServer');
const config = require('./metro.config');

mkdirSync(path.dirname(BUNDLE_PATH), { recursive: true });

Metro.runBuild(
    { ...config, reporter: { update: () => {} } },
    { entry: 'dev/preview/index.js', platform: 'web', dev: false, minify: true, out: BUNDLE_PATH },
);
