import {Observer, observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useResourceWatch, useStores, useWorkspace} from '../../hooks';
import {spacing} from '../../theme';
import {formatAge} from '../../utils/dates';
import {getErrorMessage} from '../../utils/errors';
import {ErrorState} from '../EmptyState/ErrorState';
import {RetryNotice} from '../Notice/RetryNotice';
import {Skeleton} from '../Skeleton/Skeleton';
import {Text} from '../Text/Text';

/** Says how old the shown data is, when it could not be refreshed. */
export const StaleDataNotice = observer(({resource}) => {
  const {t} = useTranslation();
  const {connectivity} = useStores();
  const age =
    resource.updatedAt &&
    t('common.updatedAge', {age: formatAge(resource.updatedAt)});
  if (age && !connectivity.isOnline) {
    return (
      <Text variant="caption" style={styles.notice}>
        {age}
      </Text>
    );
  }
  if (!resource.error || resource.isLoading) {
    return null;
  }
  return (
    <RetryNotice
      text={[getErrorMessage(resource.error), age].filter(Boolean).join(' · ')}
      onRetry={resource.load}
      style={styles.notice}
    />
  );
});

/**
 * Watches `resource` and shows `children(data)`. Until there is data, it shows the loading or
 * error state, or `fallback` in place of both.
 */
export const ResourceView = observer(
  ({resource, skeleton = <Skeleton />, fallback, children}) => {
    const workspace = useWorkspace();
    useResourceWatch(resource);
    const reloadScreen = () => {
      // The screen's secondary resources, such as counts, have usually failed too.
      workspace?.changes.publishAll();
      return resource.load();
    };

    if (resource.data === undefined && !fallback) {
      return resource.error ? (
        <ErrorState error={resource.error} onRetry={reloadScreen} />
      ) : (
        skeleton
      );
    }
    return (
      <>
        <StaleDataNotice resource={resource} />
        <Observer>
          {() =>
            resource.data === undefined ? fallback : children(resource.data)
          }
        </Observer>
      </>
    );
  },
);

const styles = StyleSheet.create({
  notice: {marginHorizontal: spacing.screen, marginVertical: 4},
});
