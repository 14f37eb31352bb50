import { StyleSheet } from 'react-native';
import { spacing } from '../../src/theme';
import AppText from '../AppText';
import LinkButton from '../LinkButton';
import Row from '../Row';

/** A question with the link that answers it, such as "New to Matside? Create an account". */
const AuthPrompt = ({ question, label, onPress }) => (
    <Row isWrapping gap={spacing.xs} style={styles.prompt}>
        <AppText color="onSurfaceVariant">{question}</AppText>
        <LinkButton label={label} onPress={onPress} />
    </Row>
);

const styles = StyleSheet.create({
    prompt: { justifyContent: 'center', marginTop: spacing.sm },
});

export default AuthPrompt;
