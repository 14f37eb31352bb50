import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import useConfirmation from '../../src/hooks/useConfirmation';
import useSnackbar from '../../src/hooks/useSnackbar';
import { archiveContent, changeContent } from '../../src/store/builder/actions';
import { getContentTitle } from '../../src/store/builder/selectors';
import { CONTENT_KINDS } from './contentKinds';

/** Returns `listActions(record)`, the entries of a record's menu in the Builder. */
const useContentActions = kind => {
    const navigation = useNavigation();
    const dispatch = useDispatch();
    const askConfirmation = useConfirmation();
    const showSnackbar = useSnackbar();
    const { noun, editorRoute, idParam, archiveMessage } = CONTENT_KINDS[kind];

    const runAction = (action, successMessage) =>
        dispatch(action).then(
            () => showSnackbar(successMessage),
            error => showSnackbar(error.message),
        );

    const confirmArchive = async record => {
        const isConfirmed = await askConfirmation({
            title: `Archive ${getContentTitle(record)}?`,
            message: archiveMessage,
            confirmLabel: `Archive ${noun}`,
            isDestructive: true,
        });
        if (isConfirmed) {
            await runAction(archiveContent(kind, record), 'Archived');
        }
    };

    const togglePublished = plan =>
        runAction(
            changeContent(kind, { ...plan, isPublished: !plan.isPublished }),
            plan.isPublished ? 'Unpublished' : 'Published to your clients',
        );

    return record => {
        const isOwn = !record.isBuiltIn;
        const duplicateAction = {
            label: 'Duplicate and edit',
            icon: 'copy-outline',
            description: isOwn ? undefined : `Make your own version of this ${noun}`,
            onPress: () => navigation.navigate(editorRoute, { copyOfId: record.id }),
        };
        if (record.isArchived) {
            const restoreRecord = () => runAction(changeContent(kind, record), 'Restored');
            return [
                { label: 'Restore', icon: 'arrow-undo-outline', onPress: restoreRecord },
                duplicateAction,
            ];
        }
        return [
            isOwn && {
                label: 'Edit',
                icon: 'create-outline',
                onPress: () => navigation.navigate(editorRoute, { [idParam]: record.id }),
            },
            kind === 'plans' && {
                label: 'Assign to clients',
                icon: 'person-add-outline',
                onPress: () => navigation.navigate('AssignPlan', { planId: record.id }),
            },
            duplicateAction,
            kind === 'plans' &&
                isOwn && {
                    label: record.isPublished ? 'Unpublish' : 'Publish',
                    description: record.isPublished
                        ? 'Clients who follow it keep it'
                        : 'Your clients can browse and start it',
                    icon: record.isPublished ? 'eye-off-outline' : 'eye-outline',
                    onPress: () => togglePublished(record),
                },
            isOwn && {
                label: 'Archive',
                icon: 'archive-outline',
                isDestructive: true,
                onPress: () => confirmArchive(record),
            },
        ];
    };
};

export default useContentActions;
