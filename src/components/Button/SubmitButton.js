import {useFormState} from 'react-hook-form';
import {Button} from './Button';

/** A form's main button, which also shows the spinner after the return key has submitted. */
export const SubmitButton = ({control, ...props}) => (
  <Button isLoading={useFormState({control}).isSubmitting} {...props} />
);
