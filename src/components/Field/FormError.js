import {useFormState} from 'react-hook-form';
import {Notice} from '../Notice/Notice';

/** Shows the error of a `useServerForm` submission that belongs to no field. */
export const FormError = ({control}) => {
  const {errors} = useFormState({control});
  return errors.root ? (
    <Notice tone="danger" text={errors.root.message} />
  ) : null;
};
