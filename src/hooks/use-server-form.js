import {useRef} from 'react';
import {useForm} from 'react-hook-form';
import {getErrorMessage} from '../utils/errors';

/**
 * `useForm` plus `submitWith(save)`, which returns a handler that validates and saves. A server
 * error lands under its field, or in `errors.root` when the form has no such field.
 */
export const useServerForm = defaultValues => {
  const form = useForm({defaultValues});
  const pendingSubmissionRef = useRef(null);

  const showError = error => {
    const fieldNames = Object.keys(error.fields ?? {}).filter(
      name => name in defaultValues,
    );
    fieldNames.forEach((name, index) => {
      const message = getErrorMessage({
        ...error.fieldErrors[name],
        serverMessage: error.fields[name],
      });
      form.setError(name, {message}, {shouldFocus: index === 0});
    });
    if (fieldNames.length === 0) {
      form.setError('root', {message: getErrorMessage(error)});
    }
  };

  const submitWith = save => {
    const submit = form.handleSubmit(async values => {
      try {
        await save(values);
      } catch (error) {
        showError(error);
      }
    });
    // The return key and the button share one submission, so that no request is sent twice.
    return () =>
      (pendingSubmissionRef.current ??= submit().finally(
        () => (pendingSubmissionRef.current = null),
      ));
  };

  return {...form, submitWith};
};
