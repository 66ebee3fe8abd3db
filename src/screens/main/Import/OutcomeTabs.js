import {useTranslation} from 'react-i18next';
import {Row, Text, Touchable} from '../../../components';
import {createStyles, radii, shadows, spacing} from '../../../theme';
import {formatNumber} from '../../../utils/format-number';

const OUTCOME_TONES = {
  create: 'success',
  update: 'primary',
  refuse: 'danger',
};

export const countOutcomes = result => ({
  create: result.createdCount,
  update: result.updatedCount,
  refuse: result.errorCount,
});

/** The numbers of new, updated and refused rows. */
export const OutcomeTabs = ({result, value, onChange}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Row role="tablist" style={styles.tiles}>
      {Object.entries(countOutcomes(result)).map(([outcome, count]) => (
        <Touchable
          key={outcome}
          role="tab"
          label={`${t(`imports.outcomes.${outcome}`)} ${formatNumber(count)}`}
          style={[styles.tile, outcome === value && styles.selected]}
          aria-selected={outcome === value}
          onPress={() => onChange(outcome)}>
          <Text variant="caption" numberOfLines={1}>
            {t(`imports.outcomes.${outcome}`)}
          </Text>
          <Text
            variant="figure"
            color={count > 0 ? OUTCOME_TONES[outcome] : 'muted'}
            numberOfLines={1}
            adjustsFontSizeToFit>
            {formatNumber(count)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
};

const useStyles = createStyles(colors => ({
  tiles: {alignItems: 'stretch'},
  tile: {
    flex: 1,
    gap: 2,
    padding: spacing.gap - 2,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  selected: {borderColor: colors.primary},
}));
