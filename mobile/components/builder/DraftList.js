import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { selectDrafts } from '../../src/store/builder/drafts';
import { getContentTitle } from '../../src/store/builder/selectors';
import IconTile from '../IconTile';
import ListCard from '../ListCard';
import ListRow from '../ListRow';
import { CONTENT_KINDS } from './contentKinds';

/** The drafts of every kind that are on this phone. Each opens in its editor. */
const DraftList = () => {
    const navigation = useNavigation();
    const drafts = useSelector(selectDrafts);

    const renderDraft = ({ id, kind, isNew, fields }) => {
        const { noun, editorRoute, idParam } = CONTENT_KINDS[kind];
        return (
            <ListRow
                key={id}
                title={getContentTitle(fields).trim() || `Untitled ${noun}`}
                subtitle={`Draft ${noun}, not saved yet`}
                subtitleColor="warning"
                leading={<IconTile icon="document-text-outline" tone="warning" />}
                onPress={() => navigation.navigate(editorRoute, { [isNew ? 'draftId' : idParam]: id })}
            />
        );
    };

    return drafts.length > 0 && <ListCard>{drafts.map(renderDraft)}</ListCard>;
};

export default DraftList;
