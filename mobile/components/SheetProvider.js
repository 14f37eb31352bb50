import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useCallback, useState } from 'react';
import { ConfirmationContext } from '../src/hooks/useConfirmation';
import AppText from './AppText';
import BottomSheet from './BottomSheet';
import Button from './Button';

/** Hosts every bottom sheet, and the one that useConfirmation opens. */
const SheetProvider = ({ children }) => {
    const [request, setRequest] = useState(null);
    const askConfirmation = useCallback(
        options => new Promise(resolve => setRequest({ ...options, resolve })),
        [],
    );

    const answerRequest = isConfirmed => {
        request.resolve(isConfirmed);
        setRequest(null);
    };

    return (
        <ConfirmationContext value={askConfirmation}>
            <BottomSheetModalProvider>
                {children}
                {request && (
                    <BottomSheet
                        key={request.title}
                        title={request.title}
                        onClose={() => answerRequest(false)}
                    >
                        <AppText color="onSurfaceVariant">{request.message}</AppText>
                        <Button
                            label={request.confirmLabel}
                            variant={request.isDestructive ? 'danger' : 'primary'}
                            onPress={() => answerRequest(true)}
                        />
                        <Button
                            label={request.cancelLabel ?? 'Cancel'}
                            variant="neutral"
                            onPress={() => answerRequest(false)}
                        />
                    </BottomSheet>
                )}
            </BottomSheetModalProvider>
        </ConfirmationContext>
    );
};

export default SheetProvider;
