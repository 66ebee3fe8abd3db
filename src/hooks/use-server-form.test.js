import {act, screen} from '@testing-library/react-native';
import i18next from 'i18next';
import {buildRefusal} from '../../test/fake-server';
import {pressButton} from '../../test/press-button';
import {renderScreen} from '../../test/render-screen';
import {FormScreen, TextField} from '../components';
import {phoneRules} from '../utils/validation';
import {useServerForm} from './use-server-form';

afterEach(() => act(() => i18next.changeLanguage('en')));

const submitThenSwitchToHindi = async (phone, serverError) => {
  const PhoneForm = () => {
    const form = useServerForm({phone});
    return (
      <FormScreen form={form} onSubmit={() => Promise.reject(serverError)}>
        <TextField control={form.control} name="phone" rules={phoneRules} />
      </FormScreen>
    );
  };
  const {user} = await renderScreen(PhoneForm, {role: 'admin'});
  await pressButton(user, 'Save');
  await act(() => i18next.changeLanguage('hi'));
};

const findHindiError = code =>
  screen.findByText(i18next.t(`errors.${code}`, {lng: 'hi'}));

test('a validation error follows a change of language', async () => {
  await submitThenSwitchToHindi('12');

  expect(await findHindiError('invalid_phone')).toBeOnTheScreen();
});

test("a server's field error follows a change of language", async () => {
  await submitThenSwitchToHindi(
    '9845000001',
    buildRefusal(422, 'invalid_phone', {
      fields: {phone: 'Invalid phone'},
      fieldErrors: {phone: {code: 'invalid_phone'}},
    }),
  );

  expect(await findHindiError('invalid_phone')).toBeOnTheScreen();
});

test("a server's form error follows a change of language", async () => {
  await submitThenSwitchToHindi('9845000001', buildRefusal(404, 'not_found'));

  expect(await findHindiError('not_found')).toBeOnTheScreen();
});
