import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import useRefresh from '../../src/hooks/useRefresh';
import { getContentTitle, selectContentByScope } from '../../src/store/builder/selectors';
import { spacing } from '../../src/theme';
import { matchesSearch } from '../../src/utils/clientFormat';
import ChipSelector from '../ChipSelector';
import EmptyState from '../EmptyState';
import IconButton from '../IconButton';
import OfflineBanner from '../OfflineBanner';
import Row from '../Row';
import ScreenList from '../ScreenList';
import SearchField from '../SearchField';
import { CONTENT_KINDS } from './contentKinds';
import ContentRow from './ContentRow';
import DraftList from './DraftList';

const SCOPE_LABELS = { own: 'Mine', builtIn: 'Built-in', archived: 'Archived' };

/**
 * The searchable list of one kind of content. `isManaged` adds the archive and the drafts.
 * `renderAction(record)` is the control at the end of a row, and `editorParams` go to the editor of a new record.
 */
const ContentList = ({ kind, isManaged, initialScope = 'own', editorParams, renderAction, onSelect }) => {
    const navigation = useNavigation();
    const recordsByScope = useSelector(state => selectContentByScope(state, kind));
    const [chosenScope, setScope] = useState(initialScope);
    const [searchText, setSearchText] = useState('');
    const refresh = useRefresh();
    const { label, noun, icon, editorRoute, emptyMessage } = CONTENT_KINDS[kind];

    const hasArchive = isManaged && recordsByScope.archived.length > 0;
    const scopes = hasArchive ? ['own', 'builtIn', 'archived'] : ['own', 'builtIn'];
    const scope = scopes.includes(chosenScope) ? chosenScope : 'own';
    const listMatches = name =>
        recordsByScope[name].filter(record => matchesSearch(getContentTitle(record), searchText));

    const createRecord = () => {
        setScope('own');
        setSearchText('');
        navigation.push(editorRoute, editorParams);
    };

    const header = (
        <View style={styles.header}>
            <OfflineBanner message="Saving needs a connection." />
            {isManaged && <DraftList />}
            <Row>
                <SearchField
                    placeholder={`Search ${label.toLowerCase()}`}
                    value={searchText}
                    onChange={setSearchText}
                    style={styles.search}
                />
                <IconButton
                    icon="add"
                    label={`New ${noun}`}
                    color="onPrimary"
                    fill="primary"
                    onPress={createRecord}
                />
            </Row>
            <ChipSelector
                label="Show"
                options={scopes.map(name => ({
                    value: name,
                    label: `${SCOPE_LABELS[name]} · ${listMatches(name).length}`,
                }))}
                value={scope}
                onChange={setScope}
            />
        </View>
    );

    const emptyState = searchText.trim() ? (
        <EmptyState
            icon="search-outline"
            title={`No ${label.toLowerCase()} found`}
            message="Check the spelling, or look in another group."
        />
    ) : (
        <EmptyState
            icon={icon}
            title={`Build your first ${noun}`}
            message={emptyMessage}
            action={{ label: `Create ${noun}`, icon: 'add', onPress: createRecord }}
        />
    );

    return (
        <ScreenList
            data={listMatches(scope)}
            refresh={refresh}
            keyboardDismissMode="on-drag"
            contentStyle={styles.content}
            ListHeaderComponent={header}
            ListEmptyComponent={emptyState}
            renderItem={({ item }) => (
                <ContentRow kind={kind} record={item} action={renderAction(item)} onPress={onSelect} />
            )}
        />
    );
};

const styles = StyleSheet.create({
    content: { gap: spacing.sm },
    header: { gap: spacing.md, marginBottom: spacing.xs },
    search: { flex: 1 },
});

export default ContentList;
