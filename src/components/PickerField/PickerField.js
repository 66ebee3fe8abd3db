import {Picker} from '@react-native-picker/picker';
import {useState} from 'react';
import {useController} from 'react-hook-form';
import {Platform, View} from 'react-native';
import {createStyles, fonts} from '../../theme';
import {Field, FieldButton} from '../Field/Field';

/** The platform's picker for a short list of `options`, each `{value, label}`. */
export const PickerField = ({control, name, label, hint, options, grow}) => {
  const styles = useStyles();
  const {field, fieldState} = useController({control, name});
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  // iOS draws a wheel in place; elsewhere an invisible picker over the field opens the list.
  const hasWheel = Platform.OS === 'ios';

  const picker = (
    <Picker
      accessibilityLabel={label}
      selectedValue={field.value}
      onValueChange={value => field.onChange(value)}
      itemStyle={styles.wheelItem}
      style={!hasWheel && styles.invisiblePicker}>
      {options.map(option => (
        <Picker.Item
          key={option.value}
          value={option.value}
          label={option.label}
        />
      ))}
    </Picker>
  );

  return (
    <Field
      label={label}
      hint={hint}
      grow={grow}
      error={fieldState.error?.message}>
      <View>
        <FieldButton
          aria-hidden={!hasWheel}
          label={label}
          text={options.find(option => option.value === field.value)?.label}
          hasError={fieldState.invalid}
          onPress={hasWheel ? () => setIsWheelOpen(!isWheelOpen) : undefined}
        />
        {(isWheelOpen || !hasWheel) && picker}
      </View>
    </Field>
  );
};

const useStyles = createStyles(colors => ({
  wheelItem: {fontFamily: fonts.regular, fontSize: 17, color: colors.title},
  invisiblePicker: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0,
  },
}));
