import { formatLeadTime } from '@matside/domain/reminders';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../src/theme';
import AppIcon from '../AppIcon';
import BottomSheet from '../BottomSheet';
import ListRow from '../ListRow';

const MINUTE_OPTIONS = [0, 10, 15, 30, 60, 120];

export const describeLeadTime = minutes =>
    minutes > 0 ? `${formatLeadTime(minutes)} before` : 'At the start time';

const LeadTimeSheet = ({ value, onChange, onClose }) => (
    <BottomSheet title="Remind me" onClose={onClose}>
        <View role="radiogroup" aria-label="Reminder time" style={styles.rows}>
            {MINUTE_OPTIONS.map(minutes => (
                <ListRow
                    key={minutes}
                    role="radio"
                    aria-label={describeLeadTime(minutes)}
                    aria-checked={minutes === value}
                    title={describeLeadTime(minutes)}
                    titleColor={minutes === value ? 'primary' : undefined}
                    trailing={minutes === value && <AppIcon name="checkmark" color="primary" />}
                    hasChevron={false}
                    onPress={() => {
                        onClose();
                        onChange(minutes);
                    }}
                />
            ))}
        </View>
    </BottomSheet>
);

const styles = StyleSheet.create({
    rows: { marginHorizontal: -spacing.lg },
});

export default LeadTimeSheet;
