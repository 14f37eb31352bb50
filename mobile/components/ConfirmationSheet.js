import AppText from './AppText';
import BottomSheet from './BottomSheet';
import Button from './Button';

/** The sheet that useConfirmation opens. Closing it answers false. */
const ConfirmationSheet = ({
    title,
    message,
    confirmLabel,
    cancelLabel = 'Cancel',
    isDestructive,
    onAnswer,
}) => (
    <BottomSheet title={title} onClose={() => onAnswer(false)}>
        <AppText color="onSurfaceVariant">{message}</AppText>
        <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => onAnswer(true)}
        />
        <Button label={cancelLabel} variant="neutral" onPress={() => onAnswer(false)} />
    </BottomSheet>
);

export default ConfirmationSheet;
