import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Badge,
  IconTile,
  ListRow,
  Photo,
  Row,
  Sheet,
  Text,
  Touchable,
} from '../../../components';
import {sizes} from '../../../theme';
import {formatTime} from '../../../utils/dates';

export const TimelineRow = ({entry}) => {
  const {t} = useTranslation();
  const [isPhotoOpen, setIsPhotoOpen] = useState(false);
  const {title, photoUrl, tone} = entry;
  const photoLabel = t('team.photo', {name: title});
  return (
    <>
      <ListRow
        leading={<IconTile icon={entry.icon} text={entry.number} tone={tone} />}
        title={title}
        subtitle={entry.details.filter(Boolean).join(' · ')}
        action={
          photoUrl && (
            <Touchable label={photoLabel} onPress={() => setIsPhotoOpen(true)}>
              <Photo url={photoUrl} style={styles.thumbnail} />
            </Touchable>
          )
        }>
        <Row wrap>
          <Text tabular variant="caption">
            {[entry.at, entry.endedAt]
              .filter(Boolean)
              .map(formatTime)
              .join('–')}
          </Text>
          {entry.badge && <Badge tone={tone} text={entry.badge} />}
        </Row>
      </ListRow>
      <Sheet
        isOpen={isPhotoOpen}
        title={title}
        onClose={() => setIsPhotoOpen(false)}>
        <Photo
          url={photoUrl}
          label={photoLabel}
          contentFit="contain"
          style={styles.photo}
        />
      </Sheet>
    </>
  );
};

const styles = StyleSheet.create({
  thumbnail: {width: sizes.touchTarget, height: sizes.touchTarget},
  photo: {height: 400},
});
