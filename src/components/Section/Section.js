import {spacing} from '../../theme';
import {Column} from '../Stack/Stack';
import {Text} from '../Text/Text';

export const Section = ({title, children}) => (
  <Column gap={spacing.inner}>
    <Text variant="caption" role="heading">
      {title}
    </Text>
    {children}
  </Column>
);
