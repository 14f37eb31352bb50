import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ConfirmationContext } from '../src/hooks/useConfirmation';
import { getCoveredViewProps, SheetStackContext } from '../src/hooks/useSheetStack';
import ConfirmationSheet from './ConfirmationSheet';

/** Hosts every bottom sheet, and the one that useConfirmation opens. */
const SheetProvider = ({ children }) => {
    const [sheetIds, setSheetIds] = useState([]);
    const sheetStack = useMemo(() => ({ sheetIds, setSheetIds }), [sheetIds]);
    const [request, setRequest] = useState(null);
    const askConfirmation = useCallback(
        question => new Promise(resolve => setRequest({ question, resolve })),
        [],
    );

    const answerRequest = isConfirmed => {
        request.resolve(isConfirmed);
        setRequest(null);
    };

    return (
        <ConfirmationContext value={askConfirmation}>
            <SheetStackContext value={sheetStack}>
                <BottomSheetModalProvider>
                    <View style={styles.screens} {...getCoveredViewProps(sheetIds.length > 0)}>
                        {children}
                    </View>
                    {request && (
                        <ConfirmationSheet
                            key={request.question.title}
                            {...request.question}
                            onAnswer={answerRequest}
                        />
                    )}
                </BottomSheetModalProvider>
            </SheetStackContext>
        </ConfirmationContext>
    );
};

const styles = StyleSheet.create({
    screens: { flex: 1 },
});

export default SheetProvider;
