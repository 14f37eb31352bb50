import { Linking, StyleSheet, Text } from 'react-native';
import useSnackbar from '../src/hooks/useSnackbar';
import AppText from './AppText';

// Punctuation at the end belongs to the sentence. The group makes `split` return each URL at an odd index.
const URL_PATTERN = /(https?:\/\/\S*[^\s.,:;!?'"’”)])/i;

/** An AppText for what a user wrote, in which web addresses open in the browser. */
const LinkedText = ({ text, ...textProps }) => {
    const showSnackbar = useSnackbar();

    const openLink = url => Linking.openURL(url).catch(() => showSnackbar('We couldn’t open that link.'));

    const renderPart = (part, index) =>
        index % 2 === 0 ? (
            part
        ) : (
            <Text key={index} role="link" onPress={() => openLink(part)} style={styles.link}>
                {part}
            </Text>
        );

    return <AppText {...textProps}>{text.split(URL_PATTERN).map(renderPart)}</AppText>;
};

const styles = StyleSheet.create({
    link: { textDecorationLine: 'underline' },
});

export default LinkedText;
