import {
  Card,
  Column,
  Row,
  SkeletonBar,
  SkeletonGroup,
} from '../../../components';

const BAR_WIDTHS = ['100%', '75%', '55%', '40%', '25%'];
const ROW_COUNT = 7;

export const ReportSkeleton = () => (
  <SkeletonGroup>
    <Card>
      <SkeletonBar width="25%" height={12} />
      <SkeletonBar width="50%" height={28} />
      {BAR_WIDTHS.map(width => (
        <Column key={width} gap={8}>
          <SkeletonBar width="20%" />
          <SkeletonBar width={width} height={12} />
        </Column>
      ))}
    </Card>
    <Card>
      <Column gap={34}>
        {Array.from({length: ROW_COUNT}, (_, index) => (
          <Row key={index} spread>
            <SkeletonBar width="45%" />
            <SkeletonBar width="12%" />
            <SkeletonBar width="24%" />
          </Row>
        ))}
      </Column>
    </Card>
  </SkeletonGroup>
);
