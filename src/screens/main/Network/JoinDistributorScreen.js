import {useTranslation} from 'react-i18next';
import {
  Card,
  FormScreen,
  IllustratedHeading,
  TextField,
} from '../../../components';
import {MAX_LABEL_LENGTH} from '../../../constants/limits';
import {useIsShort, useServerForm, useWorkspaceStore} from '../../../hooks';
import {DistributorStore} from '../../../models/distributor/distributor-store';
import {showToast} from '../../../utils/toasts';
import {requiredRules} from '../../../utils/validation';

const JoinDistributorScreen = ({navigation}) => {
  const {t} = useTranslation();
  const store = useWorkspaceStore(DistributorStore);
  const isShort = useIsShort();
  const form = useServerForm({code: ''});

  const openDetail = ({id, name}) => {
    showToast(t('distributors.joined', {name}));
    navigation.replace('DistributorDetail', {distributorId: id});
  };

  return (
    <FormScreen
      form={form}
      title={t('distributors.join')}
      submitTitle={t('distributors.joinSubmit')}
      onSubmit={({code}) => store.redeemLinkCode(code)}
      onSaved={openDetail}>
      <IllustratedHeading
        icon="link-variant"
        title={t('distributors.joinTitle')}
        message={t('distributors.joinMessage')}
        hasIllustration={!isShort}
      />
      <Card>
        <TextField
          control={form.control}
          name="code"
          rules={requiredRules}
          label={t('linkCode.title')}
          placeholder="XXXX-XXXX-XXXX"
          maxLength={MAX_LABEL_LENGTH}
          autoCapitalize="characters"
          autoCorrect={false}
          autoFocus
        />
      </Card>
    </FormScreen>
  );
};

export default JoinDistributorScreen;
