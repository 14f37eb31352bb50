import EmptyState from './EmptyState';

const ErrorState = ({ message = 'Check your connection and try again.', onRetry }) => (
    <EmptyState
        icon="cloud-offline-outline"
        tone="warning"
        title="We couldn’t load this"
        message={message}
        action={{ label: 'Try again', variant: 'secondary', onPress: onRetry }}
    />
);

export default ErrorState;
