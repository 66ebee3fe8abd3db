import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  AmountField,
  Card,
  Notice,
  PickerField,
  Row,
  TextField,
} from '../../../components';
import {useWorkspace} from '../../../hooks';
import {
  SCHEME_TYPES,
  describeExample,
  schemeValueRules,
} from '../../../models/scheme/scheme-terms';
import {spacing} from '../../../theme';
import {quantityRules} from '../../../utils/validation';

/** The type of a scheme, the fields of that type and an example that follows them. */
export const SchemeTermsCard = ({control}) => {
  const {t} = useTranslation();
  const {currency} = useWorkspace().membership;
  const {productIds: products, ...terms} = useWatch({control});
  const {type} = terms;
  const example = describeExample(terms, products[0], currency);
  const valueFieldProps = {
    grow: true,
    control,
    name: 'value',
    rules: schemeValueRules,
  };

  return (
    <Card>
      <PickerField
        control={control}
        name="type"
        label={t('schemes.type')}
        options={SCHEME_TYPES.map(value => ({
          value,
          label: t(`schemes.types.${value}`),
        }))}
      />
      <Row gap={spacing.gap}>
        {type === 'percent' && (
          <TextField
            {...valueFieldProps}
            label={t('schemes.valueLabels.percent')}
            suffix="%"
            inputMode="decimal"
          />
        )}
        {type === 'flat' && (
          <AmountField
            {...valueFieldProps}
            label={t('schemes.valueLabels.flat')}
            currency={currency}
          />
        )}
        <TextField
          grow
          control={control}
          name="minQty"
          rules={quantityRules}
          label={t(`schemes.minQtyLabels.${type}`)}
          inputMode="numeric"
        />
        {type === 'bxgy' && (
          <TextField
            grow
            control={control}
            name="freeQty"
            rules={quantityRules}
            label={t('schemes.freeQty')}
            inputMode="numeric"
          />
        )}
      </Row>
      <Notice
        icon="lightbulb-on-outline"
        tone={example ? 'success' : 'muted'}
        text={example ?? t('schemes.example.incomplete')}
      />
    </Card>
  );
};
