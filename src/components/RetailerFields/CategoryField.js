import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {listCategoryOptions} from '../../models/retailer/category';
import {requiredRules} from '../../utils/validation';
import {Chips} from '../Chips/Chips';
import {Field} from '../Field/Field';

/** The field `category` of a shop. Its chips scroll sideways unless `wrap`. */
export const CategoryField = ({control, wrap}) => {
  const {t} = useTranslation();
  const {field, fieldState, formState} = useController({
    control,
    name: 'category',
    rules: requiredRules,
  });
  const options = listCategoryOptions();
  // An imported category is free text, which stays selectable.
  const {category: savedCategory} = formState.defaultValues;
  if (savedCategory && !options.some(({value}) => value === savedCategory)) {
    options.unshift({value: savedCategory, label: savedCategory});
  }
  return (
    <Field label={t('retailers.category')} error={fieldState.error?.message}>
      <Chips
        wrap={wrap}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
};
