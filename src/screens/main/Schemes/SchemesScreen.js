import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Header,
  RecordList,
  Screen,
  Segments,
  Toolbar,
} from '../../../components';
import {useWorkspaceStore} from '../../../hooks';
import {SchemeStore} from '../../../models/scheme/scheme-store';
import {SchemeCard} from './SchemeCard';

const STATUSES = ['active', 'upcoming', 'ended'];

const SchemesScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const status = route.params?.status ?? 'active';
  const store = useWorkspaceStore(SchemeStore);
  const list = useMemo(() => store.createList(status), [store, status]);
  const openForm = scheme => navigation.navigate('SchemeForm', {scheme});

  return (
    <Screen header={<Header title={t('menu.Schemes')} />}>
      <Toolbar>
        <Segments
          options={STATUSES.map(value => ({
            value,
            label: t(`schemes.statuses.${value}`),
          }))}
          value={status}
          onChange={value => navigation.setParams({status: value})}
        />
      </Toolbar>
      <RecordList
        key={status}
        list={list}
        searchPlaceholder={t('schemes.search')}
        empty={{
          icon: 'sale-outline',
          title: t(`schemes.emptyTitles.${status}`),
          message: t('schemes.emptyMessage'),
        }}
        addTitle={t('schemes.add')}
        onAdd={() => openForm()}
        renderItem={scheme => (
          <SchemeCard
            scheme={scheme}
            status={status}
            onPress={() => openForm(scheme)}
          />
        )}
      />
    </Screen>
  );
};

export default SchemesScreen;
