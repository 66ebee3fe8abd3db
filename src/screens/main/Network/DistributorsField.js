import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {SelectField} from '../../../components';
import {useWorkspaceStore} from '../../../hooks';
import {DistributorStore} from '../../../models/distributor/distributor-store';
import {describeDistributor} from './party-rows';

const FIELD_NAME = 'distributorIds';

/** The distributors of a new shop. A company's only distributor is chosen in advance. */
export const DistributorsField = ({form: {control, getValues, resetField}}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const store = useWorkspaceStore(DistributorStore);
  // Runs on each focus, since the user can return from adding the first distributor.
  useFocusEffect(
    useCallback(() => {
      store.findSoleDistributor().then(distributor => {
        if (distributor && getValues(FIELD_NAME).length === 0) {
          resetField(FIELD_NAME, {defaultValue: [distributor]});
        }
      });
    }, [store, getValues, resetField]),
  );

  return (
    <SelectField
      isMultiple
      control={control}
      name={FIELD_NAME}
      label={t('distributors.title')}
      hint={t('retailers.distributorsHint')}
      emptyMessage={t('distributors.noneToChoose')}
      emptyAction={{
        title: t('distributors.add'),
        onPress: () => navigation.navigate('DistributorForm'),
      }}
      createList={() => store.createList()}
      describeItem={describeDistributor}
    />
  );
};
