import {observer} from 'mobx-react-lite';
import {ErrorState, Skeleton, StaleDataNotice} from '../../../components';

/** Like ResourceView, but without a reload on focus: a rep returns here after every shop. */
export const SalesDayView = observer(({resource, children}) => {
  if (resource.data === undefined) {
    return resource.error ? (
      <ErrorState error={resource.error} onRetry={resource.load} />
    ) : (
      <Skeleton hasTile />
    );
  }
  return (
    <>
      <StaleDataNotice resource={resource} />
      {children}
    </>
  );
});
