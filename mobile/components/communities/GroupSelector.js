import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { showCommunity } from '../../src/store/communities/actions';
import { spacing } from '../../src/theme';
import Chip from '../Chip';
import IconButton from '../IconButton';
import Row from '../Row';

/** A chip for each of the user's groups. The button that leads to all groups never scrolls away. */
const GroupSelector = ({ communities, selectedId }) => {
    const dispatch = useDispatch();
    const navigation = useNavigation();
    return (
        <Row gap={0} style={styles.row}>
            <ScrollView
                horizontal
                role="radiogroup"
                aria-label="Group"
                showsHorizontalScrollIndicator={false}
                contentContainerStyle={styles.chips}
            >
                {communities.map(({ id, name }) => (
                    <Chip
                        key={id}
                        label={name}
                        isSelected={id === selectedId}
                        onPress={() => dispatch(showCommunity(id))}
                    />
                ))}
            </ScrollView>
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

const styles = StyleSheet.create({
    row: { paddingRight: spacing.sm, paddingBottom: spacing.xs },
    chips: {
        gap: spacing.sm,
        paddingLeft: spacing.lg,
        paddingRight: spacing.xs,
        paddingVertical: spacing.xs,
    },
});

export default GroupSelector;
