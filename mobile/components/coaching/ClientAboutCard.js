import { StyleSheet, View } from 'react-native';
import { spacing } from '../../src/theme';
import { capitalizeFirst } from '../../src/utils/format';
import AppText from '../AppText';
import Card from '../Card';
import Divider from '../Divider';

const Fact = ({ label, text, emptyText }) => (
    <View style={styles.fact}>
        <AppText variant="overline" color="onSurfaceMuted">
            {label}
        </AppText>
        <AppText color={text ? 'onSurface' : 'onSurfaceMuted'}>{text || emptyText}</AppText>
    </View>
);

/** What the client has entered in Settings. */
const ClientAboutCard = ({ client }) => (
    <Card>
        <Fact label="Injuries" text={client.injuries} emptyText="None entered" />
        <Divider />
        <Fact
            label="Equipment"
            text={capitalizeFirst(client.equipment.join(', '))}
            emptyText="None entered"
        />
    </Card>
);

const styles = StyleSheet.create({
    fact: { gap: spacing.xs },
});

export default ClientAboutCard;
