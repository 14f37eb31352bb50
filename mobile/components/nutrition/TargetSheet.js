import { parseInteger } from '@matside/domain/numbers';
import { validateNutritionTarget } from '@matside/domain/nutrition';
import { useRef } from 'react';
import { useSelector } from 'react-redux';
import useFormState from '../../src/hooks/useFormState';
import { selectUnits } from '../../src/store/account/selectors';
import BottomSheet from '../BottomSheet';
import Button from '../Button';
import Notice from '../Notice';
import TextField from '../TextField';

const PROTEIN_HINTS = {
    metric: 'A common aim with training is 1.6 g per kg of body weight.',
    imperial: 'A common aim with training is 0.7 g per lb of body weight.',
};

const TargetSheet = ({ target, onSave, onClose }) => {
    const units = useSelector(selectUnits);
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
        <BottomSheet title="Daily targets" hasUnsavedChanges={form.isDirty} onClose={onClose}>
            <TextField
                label="Calorie target"
                isOptional
                hint="Not sure? Start from the average of a few normal days."
                suffix="kcal"
                inputMode="numeric"
                nextRef={proteinRef}
                {...form.getFieldProps('kcal')}
            />
            <TextField
                ref={proteinRef}
                label="Protein target"
                isOptional
                hint={PROTEIN_HINTS[units]}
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
