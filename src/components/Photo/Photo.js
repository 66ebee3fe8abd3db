import {Image} from 'expo-image';
import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useWorkspace} from '../../hooks';
import {createStyles, radii} from '../../theme';
import {Icon} from '../Icon/Icon';

/**
 * A photo on the server (`url`) or on the phone (`path`), sized by `style`. `placeholder` shows
 * until it has loaded, and stays if it cannot. Without a `label`, the photo is decorative.
 */
export const Photo = ({
  url,
  path,
  label,
  placeholder,
  contentFit = 'cover',
  style,
}) => {
  const styles = useStyles();
  const {api, services} = useWorkspace();
  const source = useMemo(
    () =>
      path
        ? {uri: services.photos.getUri(path)}
        : {uri: api.apiUrl + url, headers: api.headers},
    [api, path, services, url],
  );
  // A list reuses this component for other photos, so the state names its source.
  const [loadedSource, setLoadedSource] = useState(null);

  return (
    <View
      accessible={Boolean(label)}
      role="img"
      aria-label={label}
      aria-hidden={!label}
      style={[styles.frame, !placeholder && styles.filled, style]}>
      {loadedSource !== source &&
        (placeholder ?? <Icon name="image-outline" size={28} color="muted" />)}
      <Image
        source={source}
        recyclingKey={source.uri}
        contentFit={contentFit}
        alt=""
        onLoad={() => setLoadedSource(source)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
};

const useStyles = createStyles(colors => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
  },
  filled: {backgroundColor: colors.mutedTint},
}));
