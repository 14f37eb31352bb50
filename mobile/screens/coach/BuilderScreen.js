import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import ActionSheet from '../../components/ActionSheet';
import { CONTENT_KINDS } from '../../components/builder/contentKinds';
import ContentList from '../../components/builder/ContentList';
import useContentMenu from '../../components/builder/useContentMenu';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import SegmentedControl from '../../components/SegmentedControl';
import SnapshotContent from '../../components/SnapshotContent';
import TopBar from '../../components/TopBar';
import { getContentTitle } from '../../src/store/builder/selectors';
import { selectHasSnapshot } from '../../src/store/records';
import { spacing } from '../../src/theme';

const KIND_OPTIONS = Object.entries(CONTENT_KINDS).map(([value, { label }]) => ({ value, label }));

const BuilderScreen = () => {
    const navigation = useNavigation();
    const hasSnapshot = useSelector(selectHasSnapshot);
    const [kind, setKind] = useState('plans');
    const [menuRecord, setMenuRecord] = useState(null);
    const listActions = useContentMenu(kind);

    const openRecord = record => {
        const { editorRoute, overviewRoute, idParam } = CONTENT_KINDS[kind];
        if (record.isArchived) {
            setMenuRecord(record);
        } else if (record.isBuiltIn) {
            navigation.navigate(overviewRoute, { [idParam]: record.id, hasActions: true });
        } else {
            navigation.navigate(editorRoute, { [idParam]: record.id });
        }
    };

    const renderMenuButton = record => (
        <IconButton
            icon="ellipsis-horizontal"
            label={`Options for ${getContentTitle(record)}`}
            color="onSurfaceVariant"
            onPress={() => setMenuRecord(record)}
        />
    );

    return (
        <Screen>
            <TopBar title="Builder" />
            <SegmentedControl options={KIND_OPTIONS} value={kind} onChange={setKind} style={styles.kinds} />
            {hasSnapshot ? (
                <ContentList
                    key={kind}
                    kind={kind}
                    isManaged
                    renderAction={renderMenuButton}
                    onSelect={openRecord}
                />
            ) : (
                <ScreenScrollView>
                    <SnapshotContent />
                </ScreenScrollView>
            )}
            {menuRecord && (
                <ActionSheet
                    title={getContentTitle(menuRecord)}
                    actions={listActions(menuRecord)}
                    onClose={() => setMenuRecord(null)}
                />
            )}
        </Screen>
    );
};

const styles = StyleSheet.create({
    kinds: { marginHorizontal: spacing.lg, marginTop: spacing.xs, marginBottom: spacing.sm },
});

export default BuilderScreen;
