import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, useThemedStyles } from '../src/theme';
import IconButton from './IconButton';
import StackHeader from './StackHeader';

/** Overlays the top of the screen: only Back above the media, and a full header once that has scrolled away. */
const OverlayHeader = ({ title, isSolid }) => {
    const navigation = useNavigation();
    const styles = useThemedStyles(createStyles);
    const { top } = useSafeAreaInsets();
    return isSolid ? (
        <View style={[styles.bar, { paddingTop: top }]}>
            <StackHeader title={title} />
        </View>
    ) : (
        <IconButton
            icon="chevron-back"
            label="Back"
            fill="surface"
            onPress={() => navigation.goBack()}
            style={[styles.back, { top: top + spacing.sm }]}
        />
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        bar: {
            position: 'absolute',
            zIndex: 1,
            width: '100%',
            borderBottomWidth: StyleSheet.hairlineWidth,
            borderBottomColor: colors.border,
            backgroundColor: colors.background,
        },
        back: { position: 'absolute', zIndex: 1, left: spacing.sm },
    });

export default OverlayHeader;
