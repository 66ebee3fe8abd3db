import {useTranslation} from 'react-i18next';
import {AreaField, Card, FormScreen, TextField} from '../../../components';
import {MAX_NAME_LENGTH} from '../../../constants/limits';
import {useServerForm, useWorkspaceStore} from '../../../hooks';
import {localizeArea} from '../../../models/area/area';
import {AreaStore} from '../../../models/area/area-store';
import {showToast} from '../../../utils/toasts';
import {requiredRules} from '../../../utils/validation';

/** Edits `route.params.area`; one without an `id` holds the defaults of a new area. */
const AreaFormScreen = ({route}) => {
  const {t} = useTranslation();
  const store = useWorkspaceStore(AreaStore);
  const {id, name = '', parentId, parentName} = route.params?.area ?? {};
  const form = useServerForm({
    name,
    parentId: parentId ? localizeArea({id: parentId, name: parentName}) : null,
  });

  const saveArea = async values => {
    await store.saveArea(id, {
      name: values.name,
      parentId: values.parentId?.id,
    });
    showToast(t('areas.saved'));
  };
  const deletion = id && {
    title: t('areas.deleteTitle', {name}),
    message: t('areas.deleteMessage'),
    successText: t('areas.deleted'),
    onDelete: () => store.deleteArea(id),
  };

  return (
    <FormScreen
      form={form}
      title={id ? t('areas.edit') : t('areas.new')}
      deletion={deletion}
      onSubmit={saveArea}>
      <Card>
        <TextField
          control={form.control}
          name="name"
          rules={requiredRules}
          label={t('areas.name')}
          maxLength={MAX_NAME_LENGTH}
          autoCapitalize="words"
          autoFocus={!id}
        />
        <AreaField
          control={form.control}
          name="parentId"
          label={t('areas.parent')}
          hint={t('areas.parentHint')}
        />
      </Card>
    </FormScreen>
  );
};

export default AreaFormScreen;
