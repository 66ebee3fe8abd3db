import {
  Card,
  Column,
  Row,
  SkeletonBar,
  SkeletonGroup,
} from '../../../components';
import {spacing} from '../../../theme';
import {tileStyles} from './tile-styles';

const TileSkeleton = ({style, children}) => (
  <Card style={style}>
    <Column gap={spacing.inner}>
      <SkeletonBar width="55%" />
      <SkeletonBar width="75%" height={20} />
    </Column>
    {children}
  </Card>
);

export const DashboardSkeleton = () => (
  <SkeletonGroup>
    <Row gap={spacing.gap} style={tileStyles.row}>
      <TileSkeleton style={tileStyles.hero}>
        <SkeletonBar height={22} />
      </TileSkeleton>
      <Column style={tileStyles.counts}>
        <TileSkeleton style={tileStyles.countTile} />
        <TileSkeleton style={tileStyles.countTile} />
      </Column>
    </Row>
    <Row gap={spacing.gap}>
      <TileSkeleton style={tileStyles.rateTile}>
        <SkeletonBar height={6} />
      </TileSkeleton>
      <TileSkeleton style={tileStyles.rateTile}>
        <SkeletonBar height={6} />
      </TileSkeleton>
    </Row>
    <Card>
      <SkeletonBar width="45%" height={18} />
      <SkeletonBar height={128} />
    </Card>
  </SkeletonGroup>
);
