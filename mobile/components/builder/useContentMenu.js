import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import useRequestAction from '../../src/hooks/useRequestAction';
import { archiveContent, changeContent } from '../../src/store/builder/actions';
import { getContentTitle } from '../../src/store/builder/selectors';
import { CONTENT_KINDS } from './contentKinds';

/** Returns `listActions(record)`, the entries of a record's menu in the Builder. */
const useContentMenu = kind => {
    const navigation = useNavigation();
    const dispatch = useDispatch();
    const runAction = useRequestAction();
    const { noun, editorRoute, idParam, archiveMessage } = CONTENT_KINDS[kind];

    const saveRecord = (record, successMessage) =>
        runAction({ sendRequest: () => dispatch(changeContent(kind, record)), successMessage });

    const confirmArchive = record =>
        runAction({
            confirmation: {
                title: `Archive ${getContentTitle(record)}?`,
                message: archiveMessage,
                confirmLabel: `Archive ${noun}`,
            },
            sendRequest: () => dispatch(archiveContent(kind, record)),
            successMessage: `${getContentTitle(record)} archived`,
        });

    const togglePublished = plan =>
        saveRecord(
            { ...plan, isPublished: !plan.isPublished },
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
            const restoreRecord = () => saveRecord(record, `${getContentTitle(record)} restored`);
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

export default useContentMenu;
