import {Column} from '../Stack/Stack';
import {Text} from '../Text/Text';

/** A labelled figure on a HeroCard. */
export const HeroFigure = ({label, value}) => (
  <Column gap={0} accessible>
    <Text variant="caption" color="onHero">
      {label}
    </Text>
    <Text variant="figure" color="onHero">
      {value}
    </Text>
  </Column>
);
