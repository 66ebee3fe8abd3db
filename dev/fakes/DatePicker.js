import {addMonths} from 'date-fns/addMonths';
import {eachDayOfInterval} from 'date-fns/eachDayOfInterval';
import {endOfMonth} from 'date-fns/endOfMonth';
import {formatISO} from 'date-fns/formatISO';
import {isValid} from 'date-fns/isValid';
import {parseISO} from 'date-fns/parseISO';
import {startOfMonth} from 'date-fns/startOfMonth';
import {useState} from 'react';
import {Pressable, StyleSheet, Text, TextInput, View} from 'react-native';
import {fonts, useColors} from '../../src/theme';

const ISO_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

const Cell = ({text, label, isSelected, isDisabled, onPress}) => {
  const colors = useColors();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.cell,
        isSelected && {backgroundColor: colors.primary},
        isDisabled && styles.disabled,
      ]}>
      <Text
        style={[
          styles.text,
          {color: isSelected ? colors.onPrimary : colors.text},
        ]}>
        {text}
      </Text>
    </Pressable>
  );
};

/** A month calendar with an input for typing an ISO date. */
export const FakeDatePicker = ({
  value,
  min,
  max,
  onChange,
  onClose,
  locale,
  accessibilityLabel,
}) => {
  const colors = useColors();
  const [month, setMonth] = useState(() => startOfMonth(parseISO(value)));
  const days = eachDayOfInterval({start: month, end: endOfMonth(month)});

  const isAllowed = date =>
    ISO_DATE_PATTERN.test(date) &&
    isValid(parseISO(date)) &&
    date >= (min || date) &&
    date <= (max || date);
  const selectDate = date => {
    if (isAllowed(date)) {
      onChange(date);
      onClose?.();
    }
  };

  return (
    <View>
      <View style={styles.row}>
        <Text style={[styles.text, styles.month, {color: colors.text}]}>
          {month.toLocaleDateString(locale, {month: 'short', year: 'numeric'})}
        </Text>
        <TextInput
          testID="date-picker-input"
          accessibilityLabel={accessibilityLabel}
          placeholder={value}
          placeholderTextColor={colors.primary}
          onChangeText={selectDate}
          style={[
            styles.text,
            styles.input,
            {color: colors.text, backgroundColor: colors.input},
          ]}
        />
        <Cell
          text="‹"
          label="Previous month"
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <Cell
          text="›"
          label="Next month"
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <View style={styles.row}>
        {Array.from({length: month.getDay()}, (_, index) => (
          <View key={index} style={styles.cell} />
        ))}
        {days.map(day => {
          const date = formatISO(day, {representation: 'date'});
          return (
            <Cell
              key={date}
              text={day.getDate()}
              label={date}
              isSelected={date === value}
              isDisabled={!isAllowed(date)}
              onPress={() => selectDate(date)}
            />
          );
        })}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center'},
  cell: {
    width: '14.28%',
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
  },
  disabled: {opacity: 0.3},
  text: {fontFamily: fonts.regular, fontSize: 15},
  month: {flex: 1, fontFamily: fonts.semiBold},
  input: {width: 108, height: 34, borderRadius: 8, textAlign: 'center'},
});
