import {spacing} from '../../theme';
import {Card, Divider} from '../Card/Card';
import {IconTile} from '../IconTile/IconTile';
import {Column, Row} from '../Stack/Stack';
import {Text} from '../Text/Text';

/** A record in a list of cards. `children` are its details, which wrap below a divider. */
export const RecordCard = ({
  icon,
  tone,
  title,
  subtitle,
  badge,
  onPress,
  children,
}) => (
  <Card onPress={onPress}>
    <Row gap={spacing.gap}>
      <IconTile icon={icon} tone={tone} />
      <Column grow gap={1}>
        <Text variant="rowTitle" numberOfLines={2}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </Column>
      {badge}
    </Row>
    <Divider />
    <Row wrap>{children}</Row>
  </Card>
);
