const Metro = require('metro');
const { createPageServer } = require('./pageServer');
const config = require('./metro.config');

const HOST = '127.0.0.1';

const servePreview = async () => {
    const reporter = { update: event => event.error && console.error(event.error.message) };
    await Metro.runServer(
        { ...config, reporter },
        { host: HOST, unstable_extraMiddleware: [createPageServer()] },
    );
    console.log(
        `Browser preview: http://${HOST}:${config.server.port}/preview (the first load takes a minute)`,
    );
};

servePreview();
