import {IconTile} from '../IconTile/IconTile';

export const getInitials = name =>
  name
    .split(/\s+/)
    .filter(Boolean)
    .slice(0, 2)
    .map(word => [...word][0].toUpperCase())
    .join('');

export const Avatar = ({name, ...props}) => (
  <IconTile
    text={getInitials(name)}
    icon={name ? undefined : 'account-outline'}
    {...props}
  />
);
