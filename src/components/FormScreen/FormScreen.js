import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../Button/Button';
import {ConfirmDialog} from '../ConfirmDialog/ConfirmDialog';
import {FormError} from '../Field/FormError';
import {Header} from '../Header/Header';
import {Screen, ScreenContent} from '../Screen/Screen';
import {Column} from '../Stack/Stack';

/**
 * A screen for a `useServerForm` form, which asks before discarding changes. After
 * `onSubmit(values)` resolves it calls `onSaved(result)`, by default going back.
 */
export const FormScreen = ({
  form,
  title,
  subtitle,
  headerAction,
  submitTitle,
  onSubmit,
  onSaved,
  children,
}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isDirty} = useFormState({control: form.control});
  const [blockedAction, setBlockedAction] = useState(null);
  const isSavedRef = useRef(false);

  usePreventRemove(isDirty, ({data}) =>
    isSavedRef.current
      ? navigation.dispatch(data.action)
      : setBlockedAction(data.action),
  );

  const submit = form.submitWith(async values => {
    const result = await onSubmit(values);
    isSavedRef.current = true;
    (onSaved ?? (() => navigation.goBack()))(result);
  });

  return (
    <Screen
      header={
        <Header
          title={title}
          subtitle={subtitle}
          action={headerAction}
          backIcon="close"
        />
      }
      footer={
        <Column grow>
          <FormError control={form.control} />
          <Button title={submitTitle ?? t('common.save')} onPress={submit} />
        </Column>
      }>
      <ScreenContent>{children}</ScreenContent>
      <ConfirmDialog
        isOpen={blockedAction !== null}
        title={t('common.discardChangesTitle')}
        message={t('common.discardChangesMessage')}
        confirmTitle={t('common.discard')}
        cancelTitle={t('common.keepEditing')}
        onConfirm={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    </Screen>
  );
};
