import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Avatar,
  ChoiceRow,
  Header,
  HomeHeader,
  IconButton,
  Sheet,
} from '../../../components';
import {useIsInTabs} from '../../../hooks';

/** Names the distributor and the shop, and offers the shop's other distributors. */
export const ShopHeader = observer(({shop, retailer, distributor}) => {
  const {t} = useTranslation();
  const isInTabs = useIsInTabs();
  const [isChoosing, setIsChoosing] = useState(false);
  const distributors = shop.listDistributorsOf(retailer);
  const openSheet = distributors.length > 1 ? () => setIsChoosing(true) : null;
  const title = distributor?.name ?? t('tabs.ShopTab');
  const subtitle = t('shop.orderingFor', {name: retailer.name});
  const label = t('shop.chooseDistributor');

  const chooseDistributor = distributorId => {
    shop.chooseDistributor(retailer.id, distributorId);
    setIsChoosing(false);
  };

  return (
    <>
      {isInTabs ? (
        <HomeHeader
          title={title}
          subtitle={subtitle}
          avatarName={distributor?.name}
          label={label}
          onPress={openSheet}
        />
      ) : (
        <Header
          title={title}
          subtitle={subtitle}
          action={
            openSheet && (
              <IconButton
                icon="swap-horizontal"
                label={label}
                onPress={openSheet}
              />
            )
          }
        />
      )}
      <Sheet
        isOpen={isChoosing}
        title={label}
        onClose={() => setIsChoosing(false)}>
        <View role="radiogroup">
          {distributors.map(({id, name}) => (
            <ChoiceRow
              key={id}
              role="radio"
              isSelected={id === distributor.id}
              leading={<Avatar name={name} />}
              title={name}
              onPress={() => chooseDistributor(id)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
});
