const path = require('node:path');
const express = require('express');

const getPackageDirectory = name => path.dirname(require.resolve(`${name}/package.json`));

const BUNDLE_PATH = path.join(__dirname, 'build/bundle.js');

/** Serves the page at /preview, and its fonts. */
const createPageServer = () =>
    express()
        .get('/', (_request, response) => response.redirect('/preview'))
        .get('/preview', (_request, response) => response.sendFile('index.html', { root: __dirname }))
        .use(
            '/preview/icons',
            express.static(path.join(getPackageDirectory('@react-native-vector-icons/ionicons'), 'fonts')),
        )
        .use(
            '/preview/fonts',
            express.static(path.join(getPackageDirectory('@fontsource-variable/roboto'), 'files')),
        );

/** Also serves the production bundle that build.js wrote, and its images, in place of Metro. */
const createBuildServer = () =>
    createPageServer()
        .use('/assets/assets', express.static(path.join(__dirname, '../../assets'), { maxAge: '1h' }))
        .get('/dev/preview/index.bundle', (_request, response) =>
            response.sendFile(path.basename(BUNDLE_PATH), { root: path.dirname(BUNDLE_PATH) }),
        );

module.exports = { BUNDLE_PATH, createPageServer, createBuildServer };
