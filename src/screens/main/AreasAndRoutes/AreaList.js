import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, IconTile, ListRow, RecordList} from '../../../components';
import {useIsNarrow, useWorkspaceStore} from '../../../hooks';
import {formatAreaName} from '../../../models/area/area';
import {AreaStore} from '../../../models/area/area-store';

const INDENT_WIDTH = 20;
// Deeper areas are told apart by their subtitle, which leaves the name enough width.
const MAX_INDENT_COUNT = 3;

const AreaRow = ({area, onEdit, onAddChild}) => {
  const {t} = useTranslation();
  const isNarrow = useIsNarrow();
  const {name, parentName, depth} = area;
  const isTopLevel = depth === 0;
  const marginLeft = Math.min(depth ?? 0, MAX_INDENT_COUNT) * INDENT_WIDTH;
  return (
    <ListRow
      leading={
        <View style={{marginLeft}}>
          {(isTopLevel || !isNarrow) && (
            <IconTile
              icon={isTopLevel ? 'map-outline' : 'map-marker-radius-outline'}
              tone={isTopLevel ? 'primary' : 'violet'}
              size={36}
            />
          )}
        </View>
      }
      title={name}
      subtitle={
        !isTopLevel && t('areas.inside', {name: formatAreaName(parentName)})
      }
      action={
        <Button
          variant="link"
          icon="plus"
          title={t('areas.subarea')}
          label={t('areas.addInside', {name})}
          onPress={onAddChild}
        />
      }
      onPress={onEdit}
    />
  );
};

export const AreaList = ({navigation}) => {
  const {t} = useTranslation();
  const store = useWorkspaceStore(AreaStore);
  const list = useMemo(() => store.createTreeList(), [store]);
  const openForm = area => navigation.navigate('AreaForm', {area});

  return (
    <RecordList
      isGrouped
      list={list}
      searchPlaceholder={t('areas.search')}
      empty={{
        icon: 'map-outline',
        title: t('areas.emptyTitle'),
        message: t('areas.emptyMessage'),
      }}
      addTitle={t('areas.add')}
      onAdd={() => openForm()}
      renderItem={area => (
        <AreaRow
          area={area}
          onEdit={() => openForm(area)}
          onAddChild={() =>
            openForm({parentId: area.id, parentName: area.name})
          }
        />
      )}
    />
  );
};
