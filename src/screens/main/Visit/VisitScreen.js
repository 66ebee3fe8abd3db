import {observer} from 'mobx-react-lite';
import {useWorkspaceStore} from '../../../hooks';
import {SalesDayStore} from '../../../models/visit/sales-day-store';
import {OpenVisit} from './OpenVisit';
import {ShopOverview} from './ShopOverview';

/** The shop `route.params.retailer`, before, during or after a visit. */
const VisitScreen = observer(({route}) => {
  const day = useWorkspaceStore(SalesDayStore);
  const stop = day.getStop(route.params.retailer);
  return day.openVisit?.retailerId === stop.id ? (
    <OpenVisit visit={day.openVisit} retailer={stop.retailer} />
  ) : (
    <ShopOverview day={day} stop={stop} />
  );
});

export default VisitScreen;
