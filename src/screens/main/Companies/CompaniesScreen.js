import {observer} from 'mobx-react-lite';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Avatar,
  Button,
  Header,
  ListCard,
  ListRow,
  ListSkeleton,
  ResourceView,
  Screen,
  ScreenContent,
  Section,
  Text,
} from '../../../components';
import {
  useResourceWatch,
  useWorkspace,
  useWorkspaceStore,
} from '../../../hooks';
import {CompanyStore} from '../../../models/company/company-store';
import {DistributorStore} from '../../../models/distributor/distributor-store';

const OwnBusinessSection = observer(({onEdit}) => {
  const {t} = useTranslation();
  const {orgId, orgName} = useWorkspace().membership;
  const store = useWorkspaceStore(DistributorStore);
  const resource = useMemo(() => store.createDetail(orgId), [store, orgId]);
  useResourceWatch(resource);
  const distributor = resource.data;
  return (
    <Section title={t('companies.ownBusiness')}>
      <ListCard>
        <ListRow
          leading={<Avatar name={orgName} />}
          title={orgName}
          subtitle={
            distributor && (distributor.phone ?? t('companies.addPhone'))
          }
          onPress={distributor && (() => onEdit(distributor))}
        />
      </ListCard>
    </Section>
  );
});

const CompaniesScreen = ({navigation}) => {
  const {t} = useTranslation();
  const {companies} = useWorkspaceStore(CompanyStore);

  return (
    <Screen
      header={<Header title={t('menu.Companies')} />}
      footer={
        <Button
          grow
          icon="link-variant"
          title={t('companies.link')}
          onPress={() => navigation.navigate('LinkCode')}
        />
      }>
      <ResourceView resource={companies} skeleton={<ListSkeleton count={2} />}>
        {items => (
          <ScreenContent onRefresh={companies.load}>
            <OwnBusinessSection
              onEdit={distributor =>
                navigation.navigate('DistributorForm', {distributor})
              }
            />
            <Section title={t('companies.served')}>
              <ListCard>
                {items.map(({id, name, currency}) => (
                  <ListRow
                    key={id}
                    leading={<Avatar name={name} tone="warning" />}
                    title={name}
                    subtitle={t('companies.currency', {currency})}
                  />
                ))}
              </ListCard>
              <Text variant="caption">{t('companies.privacy')}</Text>
            </Section>
          </ScreenContent>
        )}
      </ResourceView>
    </Screen>
  );
};

export default CompaniesScreen;
