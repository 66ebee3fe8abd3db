import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {
  Header,
  IconButton,
  ResourceView,
  Screen,
  ScreenContent,
  Skeleton,
} from '../../../components';
import {useWorkspace} from '../../../hooks';

/** The frame of a shop's or distributor's detail screen. `children` receives the record. */
export const PartyDetail = observer(({title, resource, onEdit, children}) => {
  const {t} = useTranslation();
  const {changes} = useWorkspace();
  const reloadSections = () => {
    changes.publish('order', 'member');
    return resource.load();
  };
  const editButton = resource.data && (
    <IconButton
      icon="pencil-outline"
      label={t('common.edit')}
      onPress={() => onEdit(resource.data)}
    />
  );

  return (
    <Screen header={<Header title={title} action={editButton} />}>
      <ResourceView
        resource={resource}
        skeleton={<Skeleton hasTile count={4} />}>
        {record => (
          <ScreenContent onRefresh={reloadSections}>
            {children(record)}
          </ScreenContent>
        )}
      </ResourceView>
    </Screen>
  );
});
