import { useState } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import ErrorState from '../../components/ErrorState';
import ZoomableView from '../../components/media/ZoomableView';
import Screen from '../../components/Screen';
import StackHeader from '../../components/StackHeader';
import useMediaLinks from '../../src/hooks/useMediaLinks';
import { AppThemeContext, spacing, themes } from '../../src/theme';

/** Takes `mediaKey` and an optional `title`. */
const ImageViewerScreen = ({ route }) => {
    const { mediaKey, title = 'Photo' } = route.params;
    const { links, hasFailed, reportFailure, retry } = useMediaLinks(mediaKey);
    const [isLoaded, setIsLoaded] = useState(false);
    return (
        <AppThemeContext value={themes.dark}>
            <Screen hasHeroTop>
                <StackHeader title={title} backIcon="close" backLabel="Close" />
                <View style={styles.fill}>
                    {hasFailed && (
                        <View style={styles.status}>
                            <ErrorState onRetry={retry} />
                        </View>
                    )}
                    {!hasFailed && !isLoaded && (
                        <View accessible role="progressbar" aria-label="Loading photo" style={styles.status}>
                            <ActivityIndicator color={themes.dark.colors.onSurface} />
                        </View>
                    )}
                    {links && (
                        <ZoomableView>
                            <Image
                                accessible
                                aria-label="Photo"
                                source={{ uri: links.url }}
                                resizeMode="contain"
                                onLoad={() => setIsLoaded(true)}
                                onError={reportFailure}
                                style={styles.fill}
                            />
                        </ZoomableView>
                    )}
                </View>
            </Screen>
        </AppThemeContext>
    );
};

const styles = StyleSheet.create({
    fill: { flex: 1 },
    status: { ...StyleSheet.absoluteFill, justifyContent: 'center', padding: spacing.lg },
});

export default ImageViewerScreen;
