export const Checkbox = ({label, isChecked, onChange}) => (
  <label>
    <input
      type="checkbox"
      checked={isChecked}
      onChange={event => onChange(event.target.checked)}
    />
    {label}
  </label>
);

export const Select = ({label, value, options, onChange}) => (
  <label>
    {label}{' '}
    <select value={value} onChange={event => onChange(event.target.value)}>
      {options.map(option => (
        <option key={option}>{option}</option>
      ))}
    </select>
  </label>
);

export const NumberInput = ({label, value, step, onChange}) => (
  <label>
    {label}{' '}
    <input
      type="number"
      value={value}
      step={step}
      onChange={event => onChange(Number(event.target.value))}
    />
  </label>
);
