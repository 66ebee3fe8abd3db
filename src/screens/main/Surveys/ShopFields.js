import {useWatch} from 'react-hook-form';
import {Card, CategoryField, RetailerNameField} from '../../../components';
import {PositionField} from './PositionField';
import {SimilarShopNotice} from './SimilarShopNotice';

/** The fields `name`, `position` and `category`. Other props go to the position's field. */
export const ShopFields = ({form, editedItem, ...positionProps}) => {
  const {control} = form;
  const [name, position] = useWatch({control, name: ['name', 'position']});
  return (
    <Card>
      <RetailerNameField control={control} returnKeyType="done" />
      <PositionField form={form} {...positionProps} />
      <SimilarShopNotice
        name={name}
        position={position}
        editedItem={editedItem}
      />
      <CategoryField control={control} />
    </Card>
  );
};
