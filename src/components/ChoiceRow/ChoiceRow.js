import {Icon} from '../Icon/Icon';
import {ListRow} from '../ListRow/ListRow';

const ICONS_BY_ROLE = {
  checkbox: {selected: 'checkbox-marked', unselected: 'checkbox-blank-outline'},
  radio: {selected: 'check-circle', unselected: 'circle-outline'},
};

/** The mark of a control whose `role` is 'checkbox' or 'radio'. */
export const ChoiceIcon = ({role, isSelected}) =>
  isSelected ? (
    <Icon name={ICONS_BY_ROLE[role].selected} color="primary" />
  ) : (
    <Icon name={ICONS_BY_ROLE[role].unselected} color="muted" />
  );

/** A list row that is a checkbox or a radio button as a whole. Other props go to ListRow. */
export const ChoiceRow = ({role, isSelected, ...props}) => (
  <ListRow
    {...props}
    role={role}
    aria-checked={isSelected}
    trailing={<ChoiceIcon role={role} isSelected={isSelected} />}
  />
);
