import { StyleSheet, View } from 'react-native';
import { spacing } from '../../src/theme';
import AppText from '../AppText';
import BottomSheet from '../BottomSheet';
import Button from '../Button';
import BadgeBurst from './BadgeBurst';

/** Presents a badge or an achieved goal. */
const MilestoneSheet = ({ title, kind, name, message, buttonLabel, onClose }) => (
    <BottomSheet title={title} onClose={onClose}>
        <BadgeBurst kind={kind} />
        <View style={styles.text}>
            <AppText variant="title" align="center">
                {name}
            </AppText>
            <AppText color="onSurfaceVariant" align="center">
                {message}
            </AppText>
        </View>
        {Boolean(buttonLabel) && <Button label={buttonLabel} onPress={onClose} />}
    </BottomSheet>
);

const styles = StyleSheet.create({
    text: { gap: spacing.xs, marginBottom: spacing.sm },
});

export default MilestoneSheet;
