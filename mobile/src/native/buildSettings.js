// Babel replaces each variable with its value when the bundle is built.
export default {
    apiUrl: process.env.MATSIDE_API_URL,
    sentryDsn: process.env.MATSIDE_SENTRY_DSN,
    privacyUrl: process.env.MATSIDE_PRIVACY_URL,
    termsUrl: process.env.MATSIDE_TERMS_URL,
};
