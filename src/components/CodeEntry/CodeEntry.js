import {useEffect, useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';
import {useServerForm} from '../../hooks';
import {runWithToast} from '../../utils/toasts';
import {Button} from '../Button/Button';
import {SubmitButton} from '../Button/SubmitButton';
import {Field, FieldBox} from '../Field/Field';
import {FormError} from '../Field/FormError';
import {Row} from '../Stack/Stack';
import {Text} from '../Text/Text';

const CODE_LENGTH = 6;
const RESEND_DELAY_MS = 30_000;

const ResendButton = ({onResend}) => {
  const {t} = useTranslation();
  const [sentAt, setSentAt] = useState(Date.now);
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  const remainingSeconds = Math.ceil(
    (RESEND_DELAY_MS - Math.max(0, now - sentAt)) / 1000,
  );

  const resendCode = async () => {
    if (await runWithToast(onResend, t('account.codeResent'))) {
      setSentAt(Date.now());
    }
  };

  return remainingSeconds > 0 ? (
    <Text variant="caption" align="center" tabular style={styles.countdown}>
      {t('account.resendIn', {seconds: remainingSeconds})}
    </Text>
  ) : (
    <Button variant="link" title={t('account.resend')} onPress={resendCode} />
  );
};

/** Takes a one-time code, and calls `onSubmit(code)` as soon as it is complete. */
export const CodeEntry = ({onSubmit, onResend}) => {
  const {t} = useTranslation();
  const form = useServerForm({code: ''});
  const {field, fieldState} = useController({
    control: form.control,
    name: 'code',
    rules: {
      validate: code =>
        code.length === CODE_LENGTH || t('account.codeIncomplete'),
    },
  });
  const submitCode = form.submitWith(({code}) => onSubmit(code));

  const changeCode = text => {
    // A pasted message can hold spaces and words around the digits.
    const code = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    field.onChange(code);
    if (code.length === CODE_LENGTH && code !== field.value) {
      submitCode();
    }
  };

  return (
    <>
      <Field label={t('signIn.code')} error={fieldState.error?.message}>
        <View>
          <Row aria-hidden>
            {Array.from({length: CODE_LENGTH}, (_, index) => (
              <FieldBox
                key={index}
                isRaised
                isFocused={index === field.value.length}
                hasError={fieldState.invalid}
                style={styles.box}>
                <Text variant="figure">{field.value[index]}</Text>
              </FieldBox>
            ))}
          </Row>
          <TextInput
            ref={field.ref}
            aria-label={t('signIn.code')}
            value={field.value}
            onChangeText={changeCode}
            autoComplete="one-time-code"
            inputMode="numeric"
            autoFocus
            caretHidden
            style={[StyleSheet.absoluteFill, styles.input]}
          />
        </View>
      </Field>
      <FormError control={form.control} />
      <SubmitButton
        control={form.control}
        title={t('account.verify')}
        onPress={submitCode}
      />
      <ResendButton onResend={onResend} />
    </>
  );
};

const styles = StyleSheet.create({
  box: {flex: 1, height: 56, justifyContent: 'center', paddingHorizontal: 0},
  // iOS sends no touch, and so offers no paste, to a view with an opacity of 0.01 or less.
  input: {opacity: 0.02, fontSize: 1},
  countdown: {paddingVertical: 15},
});
