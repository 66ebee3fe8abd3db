import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Notice} from '../../../components';
import {
  describeSchemePrompt,
  findSchemePrompt,
} from '../../../models/scheme/scheme-prompt';
import {spacing} from '../../../theme';

export const SchemePrompt = ({cart, product, qty}) => {
  const {t} = useTranslation();
  const {name, unitPrice, company} = product;
  const schemes = cart.listSchemes(product);
  const prompt = findSchemePrompt({qty, unitPrice, schemes});
  if (!prompt || !product.inStock) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="gift-outline"
      text={describeSchemePrompt(prompt, company.currency)}
      action={{
        title: t('schemePrompt.add', {qty: prompt.addedQty}),
        label: t('schemePrompt.addProduct', {qty: prompt.addedQty, name}),
        onPress: () => cart.setQty(product, qty + prompt.addedQty),
      }}
      style={styles.prompt}
    />
  );
};

const styles = StyleSheet.create({prompt: {marginBottom: spacing.gap}});
