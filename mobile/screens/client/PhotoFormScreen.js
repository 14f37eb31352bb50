import { validatePhoto } from '@matside/domain/photos';
import { useDispatch, useSelector } from 'react-redux';
import ActionFooter from '../../components/ActionFooter';
import Button from '../../components/Button';
import PhotoFields from '../../components/progress/photos/PhotoFields';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import StackHeader from '../../components/StackHeader';
import useEditedRecord from '../../src/hooks/useEditedRecord';
import useFormState from '../../src/hooks/useFormState';
import useLeaveGuard from '../../src/hooks/useLeaveGuard';
import { selectUser } from '../../src/store/account/selectors';
import { selectToday } from '../../src/store/environment';
import { addPhoto, showPose } from '../../src/store/progress/actions';

/** Takes a picked `file` and a `pose`, or the `failedWriteId` of a rejected upload. */
const PhotoFormScreen = ({ route }) => {
    const { failedWriteId, file, pose } = route.params;
    const dispatch = useDispatch();
    const today = useSelector(selectToday);
    const connectionId = useSelector(state => selectUser(state)?.coachConnectionId);
    const { record: photo, errors } = useEditedRecord(() => ({ file, pose, date: today }), failedWriteId);

    const form = useFormState({
        initialValues: {
            pose: photo.pose,
            date: photo.date,
            isShared: Boolean(photo.sharedWithCoach) && photo.coachConnectionId === connectionId,
        },
        initialErrors: errors,
        validate: values => validatePhoto(values, { today }),
        onSubmit: async values => {
            await dispatch(addPhoto({ ...photo, ...values }, { failedWriteId }));
            dispatch(showPose(values.pose));
            leave();
        },
    });
    const leave = useLeaveGuard(!failedWriteId || form.isDirty);

    return (
        <Screen>
            <StackHeader title="Add photo" />
            <ScreenScrollView>
                <PhotoFields
                    photo={{ ...photo, ...form.values }}
                    isShared={form.values.isShared}
                    dateError={form.errors.date}
                    onChange={form.setValue}
                />
            </ScreenScrollView>
            <ActionFooter error={form.formError}>
                <Button label="Save photo" isFlexible isLoading={form.isSubmitting} onPress={form.submit} />
            </ActionFooter>
        </Screen>
    );
};

export default PhotoFormScreen;
