import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useBackButton from '../src/hooks/useBackButton';
import useConfirmation from '../src/hooks/useConfirmation';
import { DISCARD_QUESTION } from '../src/hooks/useLeaveGuard';
import useSheetStack, { getCoveredViewProps } from '../src/hooks/useSheetStack';
import useSnackbar from '../src/hooks/useSnackbar';
import { radii, spacing, useThemedStyles } from '../src/theme';
import AppText from './AppText';
import IconButton from './IconButton';
import Row from './Row';

const renderBackdrop = props => (
    <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessible={false} />
);

const renderLockedBackdrop = props => renderBackdrop({ ...props, pressBehavior: 'none' });

// The library's own background and handle are screen reader stops that do nothing.
const SheetBackground = ({ style }) => <View style={[style, useThemedStyles(createStyles).background]} />;

const SheetHandle = () => <View style={useThemedStyles(createStyles).handle} />;

/**
 * Open while it is mounted: `{isOpen && <BottomSheet onClose={…} />}`. It is as tall as its content.
 * `isLocked` ignores drags and backdrop taps. `hasUnsavedChanges` locks it, and makes Close and Back ask first.
 * The content renders in a portal, where navigation and theme are the root's.
 */
const BottomSheet = ({ title, hasUnsavedChanges, isLocked = hasUnsavedChanges, onClose, children }) => {
    const styles = useThemedStyles(createStyles);
    const insets = useSafeAreaInsets();
    const askConfirmation = useConfirmation();
    const showSnackbar = useSnackbar();
    const isCovered = useSheetStack();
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

    const requestClose = async () => {
        if (!hasUnsavedChanges || (await askConfirmation(DISCARD_QUESTION))) {
            onClose();
        }
    };

    useBackButton(requestClose);

    return (
        <BottomSheetModal
            ref={sheetRef}
            accessible={false}
            stackBehavior="push"
            topInset={insets.top + spacing.xxl}
            enablePanDownToClose={!isLocked}
            backdropComponent={isLocked ? renderLockedBackdrop : renderBackdrop}
            backgroundComponent={SheetBackground}
            handleComponent={SheetHandle}
            // An unmounted sheet is dismissed too, after its animation; another may be open by then.
            onDismiss={() => isMountedRef.current && onClose()}
        >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                <View
                    role="dialog"
                    aria-label={title}
                    onAccessibilityEscape={requestClose}
                    // The content stays on screen while it slides away, where a second tap would repeat an action.
                    onStartShouldSetResponderCapture={() => !isMountedRef.current}
                    style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
                    {...getCoveredViewProps(isCovered)}
                >
                    <Row isSpread>
                        <AppText role="heading" variant="title" style={styles.title}>
                            {title}
                        </AppText>
                        <IconButton
                            icon="close"
                            label="Close"
                            color="onSurfaceVariant"
                            onPress={requestClose}
                            style={styles.close}
                        />
                    </Row>
                    {children}
                </View>
            </BottomSheetScrollView>
        </BottomSheetModal>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        background: {
            borderTopLeftRadius: radii.sheet,
            borderTopRightRadius: radii.sheet,
            backgroundColor: colors.surface,
            pointerEvents: 'none',
        },
        handle: {
            width: 36,
            height: 4,
            alignSelf: 'center',
            marginVertical: 10,
            borderRadius: radii.pill,
            backgroundColor: colors.borderStrong,
            opacity: 0.5,
        },
        content: { gap: spacing.md, paddingHorizontal: spacing.lg },
        title: { flex: 1 },
        close: { alignSelf: 'flex-start', marginRight: -spacing.sm },
    });

export default BottomSheet;
