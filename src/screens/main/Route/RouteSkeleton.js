import {Card, Row, SkeletonBar, SkeletonGroup} from '../../../components';

const CARD_COUNT = 3;

/** The shape of a day's stops: the figures, the map and the stop cards. */
export const RouteSkeleton = () => (
  <SkeletonGroup>
    <Card>
      <Row spread>
        <SkeletonBar width="24%" height={40} />
        <SkeletonBar width="24%" height={40} />
        <SkeletonBar width="24%" height={40} />
      </Row>
      <SkeletonBar height={6} />
    </Card>
    <SkeletonBar height={160} />
    {Array.from({length: CARD_COUNT}, (_, index) => (
      <Card key={index}>
        <SkeletonBar width="45%" />
        <SkeletonBar width="65%" height={12} />
        {index === 0 && <SkeletonBar height={40} />}
      </Card>
    ))}
  </SkeletonGroup>
);
