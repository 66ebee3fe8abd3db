import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {useCart, useResourceWatch, useSuggestions} from '../../hooks';
import {useColors} from '../../theme';
import {Button} from '../Button/Button';
import {Card} from '../Card/Card';
import {Icon} from '../Icon/Icon';
import {Notice} from '../Notice/Notice';
import {Row} from '../Stack/Stack';
import {Text} from '../Text/Text';
import {HabitTiles} from './HabitTiles';
import {SuggestionRow} from './SuggestionRow';
import {SuggestionSheet} from './SuggestionSheet';

const SHOWN_COUNT = 3;

/** Explains an empty card: one of `resources` has failed or is loading, or nothing is suggested. */
const EmptyContent = observer(({resources}) => {
  const {t} = useTranslation();
  const colors = useColors();
  const unloaded = resources.filter(({data}) => data === undefined);
  if (unloaded.some(({error}) => error)) {
    return (
      <Notice
        tone="warning"
        text={t('suggestions.loadFailed')}
        action={{
          title: t('common.tryAgain'),
          onPress: () => unloaded.forEach(({load}) => load()),
        }}
      />
    );
  }
  return unloaded.length > 0 ? (
    <ActivityIndicator aria-label={t('common.loading')} color={colors.muted} />
  ) : (
    <Text color="muted">{t('suggestions.none')}</Text>
  );
});

const CartSuggestions = observer(({cart, onStart}) => {
  const {t} = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {resource, suggestions} = useSuggestions(cart);
  useResourceWatch(cart.catalogResource);
  const start = () => {
    cart.addLines(suggestions);
    onStart();
  };

  return (
    <>
      {resource.data?.habits && <HabitTiles habits={resource.data.habits} />}
      <Card>
        <Row>
          <Icon name="creation" size={20} color="violet" />
          <Text variant="rowTitle" role="heading" style={styles.title}>
            {t('suggestions.title')}
          </Text>
          {suggestions.length > SHOWN_COUNT && (
            <Button
              variant="link"
              title={t('suggestions.seeAll', {total: suggestions.length})}
              onPress={() => setIsSheetOpen(true)}
              style={styles.link}
            />
          )}
        </Row>
        {suggestions.slice(0, SHOWN_COUNT).map(suggestion => (
          <SuggestionRow key={suggestion.productId} suggestion={suggestion} />
        ))}
        {suggestions.length > 0 ? (
          <Button
            compact
            variant="secondary"
            title={t('suggestions.start')}
            onPress={start}
          />
        ) : (
          <EmptyContent resources={[resource, cart.catalogResource]} />
        )}
      </Card>
      <SuggestionSheet
        isOpen={isSheetOpen}
        title={t('suggestions.title')}
        suggestions={suggestions}
        acceptTitle={t('suggestions.start')}
        onAccept={start}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
});

/** A shop's habits and suggested order. `onStart` is called once that order is in the cart. */
export const SuggestedOrderCard = observer(({retailer, onStart}) => {
  const {cart} = useCart(retailer);
  return cart ? <CartSuggestions cart={cart} onStart={onStart} /> : null;
});

const styles = StyleSheet.create({
  title: {flex: 1},
  link: {marginVertical: -14},
});
