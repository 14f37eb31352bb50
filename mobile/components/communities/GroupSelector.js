import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { showCommunity } from '../../src/store/communities/actions';
import { sizes, spacing, useThemedStyles } from '../../src/theme';
import ChipSelector from '../ChipSelector';
import IconButton from '../IconButton';
import Row from '../Row';

/** A chip for each of the user's groups. The button that leads to all groups never scrolls away. */
const GroupSelector = ({ communities, selectedId }) => {
    const styles = useThemedStyles(createStyles);
    const dispatch = useDispatch();
    const navigation = useNavigation();
    return (
        <Row gap={0} style={styles.row}>
            <View style={styles.chips}>
                <ChipSelector
                    key={communities.length}
                    label="Group"
                    options={communities.map(({ id, name }) => ({ value: id, label: name }))}
                    value={selectedId}
                    onChange={id => dispatch(showCommunity(id))}
                />
            </View>
            <View style={styles.divider} />
            <IconButton
                icon="grid-outline"
                iconSize={22}
                label="All groups"
                color="primary"
                onPress={() => navigation.navigate('GroupList')}
            />
        </Row>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        row: { paddingRight: spacing.sm, paddingBottom: spacing.xs },
        // ChipSelector extends into the padding of its parent.
        chips: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
        divider: { width: 1, height: sizes.chip, marginRight: spacing.xs, backgroundColor: colors.border },
    });

export default GroupSelector;
