import {useTranslation} from 'react-i18next';
import {FormError, Sheet, SubmitButton, TextField} from '../../../components';
import {MAX_NAME_LENGTH} from '../../../constants/limits';
import {useAccount, useServerForm} from '../../../hooks';
import {requiredRules} from '../../../utils/validation';

export const NameSheet = ({onClose}) => {
  const {t} = useTranslation();
  const account = useAccount();
  const form = useServerForm({name: account.user.name});
  const submitName = form.submitWith(async values => {
    await account.updateUser(values);
    onClose();
  });

  return (
    <Sheet isOpen title={t('profile.changeName')} onClose={onClose}>
      <TextField
        control={form.control}
        name="name"
        rules={requiredRules}
        label={t('account.name')}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="name"
        autoFocus
        onSubmitEditing={submitName}
      />
      <FormError control={form.control} />
      <SubmitButton
        control={form.control}
        title={t('common.save')}
        onPress={submitName}
      />
    </Sheet>
  );
};
