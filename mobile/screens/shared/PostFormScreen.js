import { validatePost } from '@matside/domain/communities';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import ActionFooter from '../../components/ActionFooter';
import Button from '../../components/Button';
import AttachedImage from '../../components/chat/AttachedImage';
import PhotoSourceSheet from '../../components/chat/PhotoSourceSheet';
import IconButton from '../../components/IconButton';
import OfflineBanner from '../../components/OfflineBanner';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import StackHeader from '../../components/StackHeader';
import TextField from '../../components/TextField';
import useFormState from '../../src/hooks/useFormState';
import useLeaveGuard from '../../src/hooks/useLeaveGuard';
import useMediaPicker from '../../src/hooks/useMediaPicker';
import { queuePost } from '../../src/store/communities/actions';
import { useListCommunitiesQuery } from '../../src/store/communities/queries';
import { selectWriteById } from '../../src/store/writeQueue';
import { radii, spacing } from '../../src/theme';

/**
 * Takes the `communityId` of a new post, or the `failedWriteId` of one that the server rejected.
 * `startsWithPhoto` asks for a photo first.
 */
const PostFormScreen = ({ route }) => {
    const dispatch = useDispatch();
    const { pickImage } = useMediaPicker();
    const { failedWriteId, startsWithPhoto = false } = route.params;
    const failedPost = useSelector(state => selectWriteById(state, failedWriteId))?.payload;
    const communityId = route.params.communityId ?? failedPost?.communityId;
    const community = useListCommunitiesQuery().data?.find(({ id }) => id === communityId);
    const [isChoosingPhoto, setIsChoosingPhoto] = useState(startsWithPhoto);
    const form = useFormState({
        initialValues: { text: failedPost?.text ?? '', file: null },
        parse: values => ({ ...values, text: values.text.trim() }),
        validate: ({ text, file }) => validatePost({ text, hasAttachment: Boolean(file) }),
        onSubmit: async post => {
            await dispatch(queuePost(communityId, post, { failedWriteId }));
            leave();
        },
    });
    const leave = useLeaveGuard(form.isDirty);
    const { file } = form.values;

    const attachPhoto = async source => {
        const pickedFile = await pickImage({ source });
        if (pickedFile) {
            form.setValue('file', pickedFile);
        }
    };

    return (
        <Screen>
            <StackHeader title="New post" backIcon="close" backLabel="Close" />
            <ScreenScrollView>
                <OfflineBanner message="Your post sends when you’re back." />
                <TextField
                    label="Your post"
                    placeholder="Share a win, a question or a tip"
                    hint={community && `Everyone in ${community.name} can see it.`}
                    multiline
                    autoFocus={!startsWithPhoto}
                    {...form.getFieldProps('text')}
                />
                {file ? (
                    <View>
                        <AttachedImage file={file} label="Attached photo" style={styles.image} />
                        <IconButton
                            icon="close"
                            label="Remove photo"
                            fill="surface"
                            onPress={() => form.setValue('file', null)}
                            style={styles.removeButton}
                        />
                    </View>
                ) : (
                    <Button
                        label="Add a photo"
                        icon="image-outline"
                        variant="secondary"
                        isCompact
                        onPress={() => setIsChoosingPhoto(true)}
                    />
                )}
            </ScreenScrollView>
            <ActionFooter error={form.formError}>
                <Button label="Post" isFlexible isLoading={form.isSubmitting} onPress={form.submit} />
            </ActionFooter>
            {isChoosingPhoto && (
                <PhotoSourceSheet onChoose={attachPhoto} onClose={() => setIsChoosingPhoto(false)} />
            )}
        </Screen>
    );
};

const styles = StyleSheet.create({
    image: { width: '100%', aspectRatio: 1.6, borderRadius: radii.card },
    removeButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});

export default PostFormScreen;
