import i18next from 'i18next';
import {useTranslation} from 'react-i18next';
import {
  Card,
  FormScreen,
  Notice,
  SelectField,
  TextField,
} from '../../../components';
import {MAX_NAME_LENGTH} from '../../../constants/limits';
import {CURRENCIES, TIME_ZONES} from '../../../constants/regions';
import {useAccount, useServerForm} from '../../../hooks';
import {formatCurrency} from '../../../utils/format-number';
import {requiredRules} from '../../../utils/validation';

const EXAMPLE_AMOUNT = 1234_50;

const buildCurrencyOption = id => ({
  id,
  name: `${i18next.t(`currencies.${id}`)} (${id})`,
});

/** Names 'America/New_York' as "New York, America". */
const buildTimeZoneOption = id => ({
  id,
  name: id.replaceAll('_', ' ').split('/').reverse().join(', '),
});

const getPhoneTimeZone = () =>
  // Many phones report India's zone under its former name.
  new Intl.DateTimeFormat()
    .resolvedOptions()
    .timeZone.replace('Asia/Calcutta', 'Asia/Kolkata');

const CompanySetupScreen = () => {
  const {t} = useTranslation();
  const account = useAccount();
  const phoneTimeZone = getPhoneTimeZone();
  const form = useServerForm({
    name: '',
    currency: buildCurrencyOption(CURRENCIES[0]),
    timeZone: buildTimeZoneOption(phoneTimeZone),
  });

  return (
    <FormScreen
      form={form}
      title={t('company.setUp')}
      submitTitle={t('company.create')}
      onSubmit={({name, currency, timeZone}) =>
        account.createCompany({
          name,
          currency: currency.id,
          timeZone: timeZone.id,
        })
      }
      onSaved={membership => account.openWorkspace(membership.id)}>
      <Card>
        <TextField
          control={form.control}
          name="name"
          rules={requiredRules}
          label={t('company.name')}
          maxLength={MAX_NAME_LENGTH}
          autoCapitalize="words"
          autoComplete="organization"
          autoFocus
        />
        <SelectField
          control={form.control}
          name="currency"
          label={t('company.currency')}
          items={CURRENCIES.map(buildCurrencyOption)}
          describeItem={({id, name}) => ({
            title: name,
            subtitle: formatCurrency(EXAMPLE_AMOUNT, id),
          })}
        />
        <SelectField
          control={form.control}
          name="timeZone"
          label={t('company.timeZone')}
          hint={t('company.timeZoneHint')}
          items={[...new Set([phoneTimeZone, ...TIME_ZONES])].map(
            buildTimeZoneOption,
          )}
        />
      </Card>
      <Notice text={t('company.permanent')} />
    </FormScreen>
  );
};

export default CompanySetupScreen;
