import {useController} from 'react-hook-form';
import {Field} from '../Field/Field';
import {Input} from '../Input/Input';

/** A text field of a react-hook-form form. Other props go to Input. */
export const TextField = ({
  control,
  name,
  rules,
  label,
  hint,
  grow,
  ...props
}) => {
  const {field, fieldState} = useController({control, name, rules});
  return (
    <Field
      label={label}
      hint={hint}
      grow={grow}
      error={fieldState.error?.message}>
      <Input
        ref={field.ref}
        label={label}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        hasError={fieldState.invalid}
        {...props}
      />
    </Field>
  );
};

/** Returns the props that make a field's return key move to the field `name`. */
export const linkToNextField = (form, name) => ({
  returnKeyType: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => form.setFocus(name),
});
