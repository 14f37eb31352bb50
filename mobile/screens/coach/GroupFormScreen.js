import { validateCommunity } from '@matside/domain/communities';
import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { v4 as generateUuid } from 'uuid';
import ActionFooter from '../../components/ActionFooter';
import Button from '../../components/Button';
import ClientPicker from '../../components/coaching/ClientPicker';
import IconButton from '../../components/IconButton';
import ListCard from '../../components/ListCard';
import OfflineBanner from '../../components/OfflineBanner';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import StackHeader from '../../components/StackHeader';
import TextField from '../../components/TextField';
import ToggleRow from '../../components/ToggleRow';
import { deleteCommunity } from '../../src/api/communities';
import useCommunityAction from '../../src/hooks/useCommunityAction';
import useFormState from '../../src/hooks/useFormState';
import useLeaveGuard from '../../src/hooks/useLeaveGuard';
import useSnackbar from '../../src/hooks/useSnackbar';
import { saveCommunity } from '../../src/store/communities/actions';

const getInitialValues = ({ name = '', description = '', isOpen = false, memberIds = [] } = {}) => ({
    name,
    description,
    isOpen,
    memberIds,
});

/** Edits `community`, or creates a group without it. */
const GroupFormScreen = ({ route }) => {
    const dispatch = useDispatch();
    const showSnackbar = useSnackbar();
    const runAction = useCommunityAction();
    const community = route.params?.community;
    const [id] = useState(() => community?.id ?? generateUuid());
    const descriptionRef = useRef(null);
    const form = useFormState({
        initialValues: getInitialValues(community),
        parse: values => ({ ...values, name: values.name.trim(), description: values.description.trim() }),
        validate: validateCommunity,
        onSubmit: async ({ memberIds, ...fields }) => {
            // An untouched list is left out, so that it does not undo a join or a leave made meanwhile.
            const members = memberIds === community?.memberIds ? {} : { memberIds };
            await dispatch(saveCommunity({ id, ...fields, ...members }, !community));
            showSnackbar(community ? 'Group saved' : 'Group created');
            leave();
        },
    });
    const leave = useLeaveGuard(form.isDirty);

    const confirmDeletion = async () => {
        const isDeleted = await runAction({
            confirmation: {
                title: `Delete ${community.name}?`,
                message: 'All of its posts and comments are deleted for everyone.',
                confirmLabel: 'Delete',
            },
            sendRequest: () => deleteCommunity(id),
            successMessage: 'Group deleted',
        });
        if (isDeleted) {
            leave();
        }
    };

    return (
        <Screen>
            <StackHeader
                title={community ? 'Edit group' : 'New group'}
                trailing={
                    community && (
                        <IconButton
                            icon="trash-outline"
                            label="Delete group"
                            color="danger"
                            onPress={confirmDeletion}
                        />
                    )
                }
            />
            <ScreenScrollView>
                <OfflineBanner message="Saving a group needs a connection." />
                <TextField
                    label="Name"
                    autoCapitalize="words"
                    nextRef={descriptionRef}
                    {...form.getFieldProps('name')}
                />
                <TextField
                    ref={descriptionRef}
                    label="What it’s for"
                    isOptional
                    multiline
                    {...form.getFieldProps('description')}
                />
                <ListCard>
                    <ToggleRow
                        title="Open to all my clients"
                        subtitle="They can find it and join by themselves"
                        value={form.values.isOpen}
                        onChange={isOpen => form.setValue('isOpen', isOpen)}
                    />
                </ListCard>
                <ClientPicker
                    selectedIds={form.values.memberIds}
                    onChange={ids => form.setValue('memberIds', ids)}
                />
            </ScreenScrollView>
            <ActionFooter error={form.formError ?? form.errors.memberIds}>
                <Button
                    label={community ? 'Save' : 'Create group'}
                    isFlexible
                    isLoading={form.isSubmitting}
                    onPress={form.submit}
                />
            </ActionFooter>
        </Screen>
    );
};

export default GroupFormScreen;
