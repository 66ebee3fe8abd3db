import i18next from 'i18next';

/** Translates an error by its code; a code from a newer server shows the server's message. */
export const getErrorMessage = ({code, params, serverMessage}) =>
  i18next.t(`errors.${code}`, {
    replace: params,
    defaultValue: serverMessage ?? i18next.t('errors.unexpected'),
  });
