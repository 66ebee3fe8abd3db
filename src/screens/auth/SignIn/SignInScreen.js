import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Button,
  Column,
  FormError,
  IdentifierField,
  Logo,
  Notice,
  PasswordField,
  Row,
  Screen,
  ScreenContent,
  Segments,
  SubmitButton,
  Text,
  linkToNextField,
} from '../../../components';
import {useIsShort, useServerForm, useStores} from '../../../hooks';
import {LANGUAGE_NAMES} from '../../../models/language/language-store';

const SignInScreen = observer(({navigation}) => {
  const {t, i18n} = useTranslation();
  const {session, language} = useStores();
  const isShort = useIsShort();
  const [method, setMethod] = useState('password');
  const form = useServerForm({identifier: '', password: ''});
  const usesPassword = method === 'password';
  const otherLanguage = i18n.language === 'en' ? 'hi' : 'en';

  const submitForm = form.submitWith(async ({identifier, password}) => {
    if (usesPassword) {
      await session.signIn({identifier, password});
    } else {
      await session.requestCode(identifier);
      navigation.navigate('EnterCode', {identifier});
    }
  });
  const requestCodeFor = purpose =>
    navigation.navigate('RequestCode', {
      purpose,
      identifier: form.getValues('identifier'),
    });

  return (
    <Screen>
      <ScreenContent style={styles.content}>
        <Button
          variant="link"
          icon="translate"
          title={LANGUAGE_NAMES[otherLanguage]}
          onPress={() => language.choose(otherLanguage)}
          style={styles.trailingLink}
        />
        <Column gap={10} style={styles.brand}>
          {!isShort && <Logo />}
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
        <IdentifierField
          control={form.control}
          {...(usesPassword
            ? linkToNextField(form, 'password')
            : {onSubmitEditing: submitForm})}
        />
        {usesPassword && (
          <>
            <PasswordField
              control={form.control}
              returnKeyType="go"
              onSubmitEditing={submitForm}
            />
            <Button
              variant="link"
              title={t('signIn.forgotPassword')}
              onPress={() => requestCodeFor('reset')}
              style={styles.trailingLink}
            />
          </>
        )}
        <FormError control={form.control} />
        <SubmitButton
          control={form.control}
          title={usesPassword ? t('signIn.action') : t('signIn.sendCode')}
          onPress={submitForm}
        />
        <Row wrap gap={6} style={styles.signUp}>
          <Text color="muted">{t('signIn.newHere')}</Text>
          <Button
            variant="link"
            title={t('signIn.createAccount')}
            onPress={() => requestCodeFor('signUp')}
          />
        </Row>
      </ScreenContent>
    </Screen>
  );
});

const styles = StyleSheet.create({
  content: {gap: 16, paddingHorizontal: 24},
  brand: {alignItems: 'center', marginTop: 8, marginBottom: 16},
  trailingLink: {alignSelf: 'flex-end', marginVertical: -12},
  signUp: {marginTop: 'auto', justifyContent: 'center'},
});

export default SignInScreen;
