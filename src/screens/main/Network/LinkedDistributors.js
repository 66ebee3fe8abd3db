import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  CallButton,
  ConfirmDialog,
  IconButton,
  ListCard,
  ListRow,
  Notice,
  Section,
  SelectSheet,
} from '../../../components';
import {useWorkspaceStore} from '../../../hooks';
import {DistributorStore} from '../../../models/distributor/distributor-store';
import {RetailerStore} from '../../../models/retailer/retailer-store';
import {runWithToast} from '../../../utils/toasts';
import {describeDistributor} from './party-rows';

/** The distributors of `retailer`. With `isEditable`, they can be linked and unlinked. */
export const LinkedDistributors = ({retailer, isEditable}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const retailerStore = useWorkspaceStore(RetailerStore);
  const distributorStore = useWorkspaceStore(DistributorStore);
  const [isChoosing, setIsChoosing] = useState(false);
  const [unlinkTarget, setUnlinkTarget] = useState(null);

  const saveLinks = (distributorIds, successText) =>
    runWithToast(
      () => retailerStore.updateRetailer(retailer.id, {distributorIds}),
      successText,
    );
  const linkDistributor = ({id, name}) =>
    saveLinks([...retailer.distributorIds, id], t('retailers.linked', {name}));
  const unlinkDistributor = ({id, name}) =>
    saveLinks(
      retailer.distributorIds.filter(linkedId => linkedId !== id),
      t('retailers.unlinked', {name}),
    );

  const describeChoice = distributor => ({
    ...describeDistributor(distributor),
    ...(retailer.distributorIds.includes(distributor.id) && {
      subtitle: t('retailers.alreadyLinked'),
      disabled: true,
    }),
  });
  const renderAction = distributor => {
    const {name, phone} = distributor;
    return isEditable ? (
      <IconButton
        icon="link-variant-off"
        color="muted"
        label={t('retailers.unlinkName', {name})}
        onPress={() => setUnlinkTarget(distributor)}
      />
    ) : (
      phone && <CallButton name={name} phone={phone} />
    );
  };

  return (
    <Section title={t('distributors.title')}>
      {retailer.distributors.length === 0 ? (
        <Notice tone="warning" text={t('retailers.noDistributor')} />
      ) : (
        <ListCard>
          {retailer.distributors.map(distributor => (
            <ListRow
              key={distributor.id}
              {...describeDistributor(distributor)}
              action={renderAction(distributor)}
            />
          ))}
        </ListCard>
      )}
      {isEditable && (
        <Button
          variant="dashed"
          icon="link-variant"
          title={t('retailers.link')}
          onPress={() => setIsChoosing(true)}
        />
      )}
      {isChoosing && (
        <SelectSheet
          title={t('retailers.link')}
          emptyMessage={t('distributors.noneToChoose')}
          emptyAction={{
            title: t('distributors.add'),
            onPress: () => navigation.navigate('DistributorForm'),
          }}
          createList={() => distributorStore.createList()}
          describeItem={describeChoice}
          value={null}
          onChange={linkDistributor}
          onClose={() => setIsChoosing(false)}
        />
      )}
      {unlinkTarget && (
        <ConfirmDialog
          isOpen
          title={t('retailers.unlinkTitle', {name: unlinkTarget.name})}
          message={t('retailers.unlinkMessage')}
          confirmTitle={t('retailers.unlink')}
          onConfirm={() => unlinkDistributor(unlinkTarget)}
          onClose={() => setUnlinkTarget(null)}
        />
      )}
    </Section>
  );
};
