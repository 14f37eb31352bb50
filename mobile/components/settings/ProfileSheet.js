import { validateProfile } from '@matside/domain/accounts';
import { useDispatch, useSelector } from 'react-redux';
import useFormState from '../../src/hooks/useFormState';
import { changeProfile } from '../../src/store/account/actions';
import { selectUser } from '../../src/store/account/selectors';
import BottomSheet from '../BottomSheet';
import Button from '../Button';
import Notice from '../Notice';
import TextField from '../TextField';
import EquipmentField from './EquipmentField';

const ProfileSheet = ({ onClose }) => {
    const dispatch = useDispatch();
    const { role, displayName, injuries, equipment } = useSelector(selectUser);
    const form = useFormState({
        initialValues: { displayName, injuries, equipment },
        parse: values => ({ ...values, displayName: values.displayName.trim() }),
        validate: validateProfile,
        onSubmit: async changes => {
            await dispatch(changeProfile(changes));
            onClose();
        },
    });

    return (
        <BottomSheet title="Your profile" hasUnsavedChanges={form.isDirty} onClose={onClose}>
            <TextField
                label="Name"
                autoComplete="given-name"
                autoCapitalize="words"
                enterKeyHint="done"
                {...form.getFieldProps('displayName')}
            />
            {role === 'client' && (
                <>
                    <EquipmentField {...form.getFieldProps('equipment')} />
                    <TextField
                        label="Injuries or limits"
                        isOptional
                        multiline
                        hint="Your coach sees this and your equipment."
                        {...form.getFieldProps('injuries')}
                    />
                </>
            )}
            <Notice message={form.formError} />
            <Button label="Save" onPress={form.submit} />
        </BottomSheet>
    );
};

export default ProfileSheet;
