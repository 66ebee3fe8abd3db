import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Button,
  Column,
  FormError,
  Logo,
  Notice,
  Screen,
  ScreenContent,
  Segments,
  Text,
  TextField,
  linkToNextField,
} from '../../../components';
import {useServerForm, useStores} from '../../../hooks';
import {requiredRules} from '../../../utils/validation';

const SignInScreen = observer(() => {
  const {t} = useTranslation();
  const {session} = useStores();
  const [method, setMethod] = useState('password');
  const [codeRecipient, setCodeRecipient] = useState(null);
  const form = useServerForm({identifier: '', password: '', code: ''});
  const needsCode =
    method === 'code' && codeRecipient !== form.watch('identifier');

  const submit = form.submitWith(async values => {
    const {identifier} = values;
    if (needsCode) {
      await session.requestCode(identifier);
      setCodeRecipient(identifier);
    } else {
      await session.signIn({identifier, [method]: values[method]});
    }
  });
  const secretProps = {
    control: form.control,
    rules: requiredRules,
    returnKeyType: 'go',
    onSubmitEditing: submit,
  };

  return (
    <Screen>
      <ScreenContent style={styles.content}>
        <Column gap={10} style={styles.brand}>
          <Logo />
          <Text variant="display" role="heading">
            Shelfway
          </Text>
          <Text color="muted" align="center">
            {t('signIn.tagline')}
          </Text>
        </Column>
        {session.hasExpired && <Notice text={t('signIn.sessionExpired')} />}
        <Segments
          options={[
            {value: 'password', label: t('signIn.password')},
            {value: 'code', label: t('signIn.oneTimeCode')},
          ]}
          value={method}
          onChange={setMethod}
        />
        <TextField
          control={form.control}
          name="identifier"
          rules={requiredRules}
          label={t('signIn.identifier')}
          icon="account-outline"
          isClearable
          inputMode="email"
          autoCapitalize="none"
          autoComplete="username"
          autoCorrect={false}
          {...(needsCode
            ? {onSubmitEditing: submit}
            : linkToNextField(form, method))}
        />
        {method === 'password' && (
          <TextField
            {...secretProps}
            name="password"
            label={t('signIn.password')}
            icon="lock-outline"
            isSecret
            autoComplete="current-password"
          />
        )}
        {method === 'code' && !needsCode && (
          <TextField
            {...secretProps}
            name="code"
            label={t('signIn.code')}
            hint={t('signIn.codeSent', {identifier: codeRecipient})}
            icon="message-text-outline"
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
          />
        )}
        <FormError control={form.control} />
        <Button
          title={needsCode ? t('signIn.sendCode') : t('signIn.action')}
          onPress={submit}
        />
      </ScreenContent>
    </Screen>
  );
});

const styles = StyleSheet.create({
  content: {gap: 16, paddingHorizontal: 24},
  brand: {alignItems: 'center', marginTop: 48, marginBottom: 16},
});

export default SignInScreen;
