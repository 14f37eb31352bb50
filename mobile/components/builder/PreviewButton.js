import { useNavigation } from '@react-navigation/native';
import IconButton from '../IconButton';
import { CONTENT_KINDS } from './contentKinds';

/** Opens a plan or a workout of a picker, without choosing it. */
const PreviewButton = ({ kind, record }) => {
    const navigation = useNavigation();
    const { overviewRoute, idParam } = CONTENT_KINDS[kind];
    return (
        <IconButton
            icon="eye-outline"
            label={`Preview ${record.title}`}
            color="onSurfaceVariant"
            iconSize={22}
            onPress={() => navigation.push(overviewRoute, { [idParam]: record.id })}
        />
    );
};

export default PreviewButton;
