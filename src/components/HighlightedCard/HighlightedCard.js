import {createStyles} from '../../theme';
import {Card} from '../Card/Card';

/** An outlined card for the next stop: a ListRow, then its buttons. */
export const HighlightedCard = ({children}) => (
  <Card style={useStyles().card}>{children}</Card>
);

const useStyles = createStyles(colors => ({
  card: {gap: 0, paddingTop: 4, borderWidth: 1, borderColor: colors.primary},
}));
