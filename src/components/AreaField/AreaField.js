import {useTranslation} from 'react-i18next';
import {useWorkspaceStore} from '../../hooks';
import {formatAreaName} from '../../models/area/area';
import {AreaStore} from '../../models/area/area-store';
import {SelectField} from '../SelectField/SelectField';

/** A SelectField of the company's areas. The server reads no choice as the root area. */
export const AreaField = props => {
  const {t} = useTranslation();
  const store = useWorkspaceStore(AreaStore);
  return (
    <SelectField
      label={props.isMultiple ? t('areas.title') : t('areas.area')}
      placeholder={t('areas.root')}
      createList={() => store.createList()}
      describeItem={({name, parentName}) => ({
        title: name,
        subtitle:
          parentName && t('areas.inside', {name: formatAreaName(parentName)}),
      })}
      {...props}
    />
  );
};
