import { parseInteger } from '@matside/domain/numbers';
import { validateNutritionTarget } from '@matside/domain/nutrition';
import { useRef } from 'react';
import useFormState from '../../src/hooks/useFormState';
import AppText from '../AppText';
import BottomSheet from '../BottomSheet';
import Button from '../Button';
import Notice from '../Notice';
import TextField from '../TextField';

const TargetSheet = ({ target, onSave, onClose }) => {
    const proteinRef = useRef(null);
    const form = useFormState({
        initialValues: { kcal: String(target.kcal ?? ''), proteinG: String(target.proteinG ?? '') },
        parse: values => ({ kcal: parseInteger(values.kcal), proteinG: parseInteger(values.proteinG) }),
        validate: validateNutritionTarget,
        onSubmit: async newTarget => {
            await onSave(newTarget);
            onClose();
        },
    });
    return (
        <BottomSheet title="Daily targets" isLocked={form.isDirty} onClose={onClose}>
            <AppText color="onSurfaceVariant">Leave one empty to see its total only.</AppText>
            <TextField
                label="Calorie target"
                suffix="kcal"
                inputMode="numeric"
                nextRef={proteinRef}
                {...form.getFieldProps('kcal')}
            />
            <TextField
                ref={proteinRef}
                label="Protein target"
                suffix="g"
                inputMode="numeric"
                onSubmitEditing={form.submit}
                {...form.getFieldProps('proteinG')}
            />
            <Notice message={form.formError} />
            <Button label="Save targets" isLoading={form.isSubmitting} onPress={form.submit} />
        </BottomSheet>
    );
};

export default TargetSheet;
