import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {spacing} from '../../theme';
import {runWithToast} from '../../utils/toasts';
import {Button} from '../Button/Button';
import {ConfirmDialog} from '../ConfirmDialog/ConfirmDialog';
import {FormError} from '../Field/FormError';
import {
  InvalidFieldsContext,
  useErrorScrolling,
} from '../Field/use-error-scrolling';
import {Header} from '../Header/Header';
import {IconButton} from '../IconButton/IconButton';
import {Screen, ScreenContent} from '../Screen/Screen';
import {Column, Row} from '../Stack/Stack';

/**
 * A screen for a `useServerForm` form, which asks before discarding changes. After
 * `onSubmit(values)` resolves it calls `onSaved(result)`, by default going back. A `deletion`,
 * `{title, message, successText, onDelete}`, adds a confirmed delete button to the header.
 * If `onSubmit` resolves with `false`, nothing was saved and the form stays open.
 */
export const FormScreen = ({
  form,
  title,
  subtitle,
  headerAction,
  deletion,
  backIcon = 'close',
  footerNotice,
  secondaryButton,
  submitTitle,
  onSubmit,
  onSaved,
  children,
}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isDirty, submitCount} = useFormState({control: form.control});
  const contentRef = useRef(null);
  const invalidFields = useErrorScrolling(contentRef, submitCount);
  const [blockedAction, setBlockedAction] = useState(null);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const isSavedRef = useRef(false);

  usePreventRemove(isDirty, ({data}) =>
    isSavedRef.current
      ? navigation.dispatch(data.action)
      : setBlockedAction(data.action),
  );

  const submitForm = form.submitWith(async values => {
    const result = await onSubmit(values);
    if (result === false) {
      return;
    }
    isSavedRef.current = true;
    (onSaved ?? (() => navigation.goBack()))(result);
  });

  const deleteRecord = async () => {
    if (await runWithToast(deletion.onDelete, deletion.successText)) {
      isSavedRef.current = true;
      navigation.goBack();
    }
  };
  const deleteButton = deletion && (
    <IconButton
      icon="trash-can-outline"
      color="danger"
      label={t('common.delete')}
      onPress={() => setIsConfirmingDeletion(true)}
    />
  );

  return (
    <Screen
      header={
        <Header
          title={title}
          subtitle={subtitle}
          action={headerAction ?? deleteButton}
          backIcon={backIcon}
        />
      }
      footer={
        <Column grow>
          <FormError control={form.control} />
          {footerNotice}
          <Row gap={spacing.gap}>
            {secondaryButton}
            <Button
              grow
              title={submitTitle ?? t('common.save')}
              onPress={submitForm}
            />
          </Row>
        </Column>
      }>
      <InvalidFieldsContext value={invalidFields}>
        <ScreenContent ref={contentRef}>{children}</ScreenContent>
      </InvalidFieldsContext>
      <ConfirmDialog
        isOpen={blockedAction !== null}
        title={t('common.discardChangesTitle')}
        message={t('common.discardChangesMessage')}
        confirmTitle={t('common.discard')}
        cancelTitle={t('common.keepEditing')}
        onConfirm={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
      {deletion && (
        <ConfirmDialog
          isOpen={isConfirmingDeletion}
          title={deletion.title}
          message={deletion.message}
          confirmTitle={t('common.delete')}
          onConfirm={deleteRecord}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </Screen>
  );
};
