import { collectErrors, hasErrors } from '@matside/domain/validation';
import { startTransition, useLayoutEffect, useRef, useState } from 'react';
import { shallowEqual } from 'react-redux';

/**
 * Holds a form's values and its errors by field. What was typed stays when validation or saving fails.
 * @param {object} options
 * @param {object} options.initialValues
 * @param {object} [options.initialErrors]
 * @param {(values) => object} [options.parse] Converts typed text to the input of `validate` and `onSubmit`.
 * @param {(input) => object} [options.validate] Returns messages by field name.
 * @param {(input) => Promise} options.onSubmit A rejection shows beside its fields, or else as `formError`.
 */
const useFormState = ({
    initialValues,
    initialErrors = {},
    parse = values => values,
    validate,
    onSubmit,
}) => {
    const [startValues] = useState(initialValues);
    const [values, setValues] = useState(initialValues);
    const [errors, setErrors] = useState(initialErrors);
    const [submittedErrors, setSubmittedErrors] = useState(null);
    const [formError, setFormError] = useState(null);
    const [canRetry, setCanRetry] = useState(false);
    const [isSubmitting, setIsSubmitting] = useState(false);
    // State updates too late to stop a second tap in the same frame.
    const isSubmittingRef = useRef(false);

    // showErrors removes the errors for one render, so that a repeated one is revealed and announced again.
    useLayoutEffect(() => {
        if (submittedErrors) {
            setErrors(submittedErrors);
        }
    }, [submittedErrors]);

    const setValue = (field, value) => {
        setValues(previous => ({ ...previous, [field]: value }));
        setErrors(({ [field]: _clearedError, ...otherErrors }) => otherErrors);
    };

    const showErrors = (fieldErrors, message) => {
        const isShownBesideField = Object.keys(fieldErrors).some(field => field.split('.')[0] in values);
        // Keeping an empty `previous` spares a valid form a render.
        setErrors(previous => (hasErrors(previous) ? {} : previous));
        setSubmittedErrors(hasErrors(fieldErrors) ? { ...fieldErrors } : null);
        setFormError(isShownBesideField ? null : (message ?? Object.values(fieldErrors)[0] ?? null));
    };

    const submit = async () => {
        const input = parse(values);
        const fieldErrors = collectErrors(validate?.(input) ?? {});
        showErrors(fieldErrors);
        if (hasErrors(fieldErrors) || isSubmittingRef.current) {
            return;
        }
        isSubmittingRef.current = true;
        // As a transition, the busy form's render is skipped when the save ends first.
        startTransition(() => setIsSubmitting(true));
        try {
            await onSubmit(input);
        } catch (error) {
            setCanRetry(error.status === 0 || error.status >= 500);
            showErrors(
                error.errors ?? {},
                error.errors ? error.message : 'We couldn’t save that. Try again.',
            );
        } finally {
            isSubmittingRef.current = false;
            setIsSubmitting(false);
        }
    };

    return {
        values,
        errors,
        formError,
        /** Whether the last submission failed on a timeout or an outage. */
        canRetry,
        isSubmitting,
        isDirty: !shallowEqual(values, startValues),
        setValue,
        setValues,
        submit,
        /** Returns `value`, `error` and `onChange`, which every field component takes. */
        getFieldProps: field => ({
            value: values[field],
            error: errors[field],
            onChange: value => setValue(field, value),
        }),
    };
};

export default useFormState;
