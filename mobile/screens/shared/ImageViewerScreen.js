import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import ErrorState from '../../components/ErrorState';
import ZoomableView from '../../components/media/ZoomableView';
import Screen from '../../components/Screen';
import StackHeader from '../../components/StackHeader';
import useMediaLinks from '../../src/hooks/useMediaLinks';
import { AppThemeContext, spacing, themes } from '../../src/theme';

const ImageViewerScreen = ({ route }) => {
    const { links, hasFailed, reportFailure, retry } = useMediaLinks(route.params.mediaKey);
    return (
        <AppThemeContext value={themes.dark}>
            <Screen hasHeroTop>
                <StackHeader title="Photo" backIcon="close" backLabel="Close" />
                {links ? (
                    <ZoomableView>
                        <Image
                            accessible
                            aria-label="Photo"
                            source={{ uri: links.url }}
                            resizeMode="contain"
                            onError={reportFailure}
                            style={styles.image}
                        />
                    </ZoomableView>
                ) : (
                    <View style={styles.status}>
                        {hasFailed ? (
                            <ErrorState onRetry={retry} />
                        ) : (
                            <ActivityIndicator aria-label="Loading" color={themes.dark.colors.onSurface} />
                        )}
                    </View>
                )}
            </Screen>
        </AppThemeContext>
    );
};

const styles = StyleSheet.create({
    image: { flex: 1 },
    status: { flex: 1, justifyContent: 'center', padding: spacing.lg },
});

export default ImageViewerScreen;
