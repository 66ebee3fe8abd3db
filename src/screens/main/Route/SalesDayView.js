import {observer} from 'mobx-react-lite';
import {ErrorState, StaleDataNotice} from '../../../components';

/** Like ResourceView, but without a reload on focus: an executive returns here after every shop. */
export const SalesDayView = observer(({resource, skeleton, children}) => {
  if (resource.data === undefined) {
    return resource.error ? (
      <ErrorState error={resource.error} onRetry={resource.load} />
    ) : (
      skeleton
    );
  }
  return (
    <>
      <StaleDataNotice resource={resource} />
      {children}
    </>
  );
});
