import OfflineBanner from '../OfflineBanner';

/** The offline banner of a screen that shows the last result of `query`, if the phone has one. */
const QueryOfflineBanner = ({ query }) => (
    <OfflineBanner
        message={query.currentData ? 'This may be out of date.' : 'This loads when you’re back.'}
    />
);

export default QueryOfflineBanner;
