import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useBackButton from '../src/hooks/useBackButton';
import useSnackbar from '../src/hooks/useSnackbar';
import { radii, spacing, useThemedStyles } from '../src/theme';
import AppText from './AppText';
import IconButton from './IconButton';
import Row from './Row';

const renderBackdrop = props => (
    <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessible={false} />
);

const renderLockedBackdrop = props => renderBackdrop({ ...props, pressBehavior: 'none' });

/**
 * Open while it is mounted: `{isOpen && <BottomSheet onClose={…} />}`. It is as tall as its content.
 * `isLocked` ignores drags and backdrop taps, for a sheet that holds typed text.
 * The content renders in a portal, where navigation and theme are the root's.
 */
const BottomSheet = ({ title, isLocked, onClose, children }) => {
    const styles = useThemedStyles(createStyles);
    const insets = useSafeAreaInsets();
    const showSnackbar = useSnackbar();
    const sheetRef = useRef(null);
    const isMountedRef = useRef(false);

    useEffect(() => {
        isMountedRef.current = true;
        Keyboard.dismiss();
        // A snackbar would cover the sheet's buttons.
        showSnackbar(null);
        sheetRef.current.present();
        return () => {
            isMountedRef.current = false;
        };
    }, [showSnackbar]);

    useBackButton(onClose);

    return (
        <BottomSheetModal
            ref={sheetRef}
            accessible={false}
            stackBehavior="push"
            topInset={insets.top + spacing.xxl}
            enablePanDownToClose={!isLocked}
            enableContentPanningGesture={!isLocked}
            backdropComponent={isLocked ? renderLockedBackdrop : renderBackdrop}
            backgroundStyle={styles.background}
            handleIndicatorStyle={styles.handle}
            // An unmounted sheet is dismissed too, after its animation; another may be open by then.
            onDismiss={() => isMountedRef.current && onClose()}
        >
            <BottomSheetScrollView
                role="dialog"
                aria-label={title}
                aria-modal
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={{ ...styles.content, paddingBottom: insets.bottom + spacing.lg }}
            >
                <Row isSpread>
                    <AppText role="heading" variant="title" style={styles.title}>
                        {title}
                    </AppText>
                    <IconButton
                        icon="close"
                        label="Close"
                        color="onSurfaceVariant"
                        onPress={onClose}
                        style={styles.close}
                    />
                </Row>
                {children}
            </BottomSheetScrollView>
        </BottomSheetModal>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        background: { borderRadius: radii.sheet, backgroundColor: colors.surface },
        handle: { width: 36, backgroundColor: colors.borderStrong, opacity: 0.5 },
        content: { gap: spacing.md, paddingHorizontal: spacing.lg },
        title: { flex: 1 },
        close: { marginRight: -spacing.sm },
    });

export default BottomSheet;
