import {spacing} from '../../theme';
import {Column} from '../Stack/Stack';
import {Text} from '../Text/Text';
import {Illustration} from './Illustration';

/** An illustration above a centered title and one sentence. */
export const IllustratedHeading = ({
  icon,
  tone,
  title,
  message,
  hasIllustration = true,
  style,
}) => (
  <Column gap={spacing.screen} style={style}>
    {hasIllustration && <Illustration icon={icon} tone={tone} />}
    <Column gap={spacing.inner}>
      <Text variant="figure" role="heading" align="center">
        {title}
      </Text>
      <Text color="muted" align="center">
        {message}
      </Text>
    </Column>
  </Column>
);
