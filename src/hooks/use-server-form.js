import {useEffect, useEffectEvent, useRef} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {getErrorMessage} from '../utils/errors';

const SERVER_ERROR_TYPE = 'server';

/** Returns the text of a server's `error` for the field `name`, or for 'root'. */
const getServerMessage = (error, name) =>
  name === 'root'
    ? getErrorMessage(error)
    : getErrorMessage({
        ...error.fieldErrors[name],
        serverMessage: error.fields[name],
      });

/**
 * `useForm` plus `submitWith(save)`, which returns a handler that validates and saves. A server
 * error is shown under its field, or in `errors.root` when the form has no such field.
 */
export const useServerForm = defaultValues => {
  const {language} = useTranslation().i18n;
  const form = useForm({defaultValues});
  const pendingSubmissionRef = useRef(null);
  const serverErrorRef = useRef(null);

  const setServerError = (name, options) =>
    form.setError(
      name,
      {
        type: SERVER_ERROR_TYPE,
        message: getServerMessage(serverErrorRef.current, name),
      },
      options,
    );

  const showServerError = error => {
    serverErrorRef.current = error;
    const fieldNames = Object.keys(error.fields ?? {}).filter(
      name => name in defaultValues,
    );
    fieldNames.forEach((name, index) =>
      setServerError(name, {shouldFocus: index === 0}),
    );
    if (fieldNames.length === 0) {
      setServerError('root');
    }
  };

  // The form stores each message as text, so a change of language must produce it again.
  const translateErrors = useEffectEvent(() => {
    for (const name of ['root', ...Object.keys(form.getValues())]) {
      const {error} = form.getFieldState(name);
      if (error?.type === SERVER_ERROR_TYPE) {
        setServerError(name);
      } else if (error) {
        form.trigger(name);
      }
    }
  });
  useEffect(() => translateErrors(), [language]);

  const submitWith = save => {
    const submit = form.handleSubmit(async values => {
      try {
        await save(values);
      } catch (error) {
        showServerError(error);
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
