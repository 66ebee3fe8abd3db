import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Chips,
  Column,
  IconButton,
  Notice,
  Row,
  SearchField,
  SelectSheet,
} from '../../../components';
import {STATUSES_BY_FILTER} from '../../../models/order/order-browser';
import {formatNumber} from '../../../utils/format-number';

/** The search, party filter and status chips of an OrderBrowser. */
export const OrderFilters = observer(
  ({browser, partyTitle, statusFilters = Object.keys(STATUSES_BY_FILTER)}) => {
    const {t} = useTranslation();
    const [isChoosingParty, setIsChoosingParty] = useState(false);
    const {party} = browser;

    const buildOption = value => {
      const count = browser.getCount(value);
      const label = t(`inbox.filters.${value}`);
      return {value, label: count ? `${label} ${formatNumber(count)}` : label};
    };

    return (
      <>
        <Row gap={4}>
          <Column grow>
            <SearchField list={browser.list} placeholder={t('inbox.search')} />
          </Column>
          <IconButton
            icon={party ? 'filter' : 'filter-outline'}
            tone={party ? 'primary' : 'muted'}
            label={partyTitle}
            onPress={() => setIsChoosingParty(true)}
          />
        </Row>
        {party && (
          <Notice
            icon="filter"
            text={party.name}
            action={{
              title: t('common.clear'),
              onPress: () => browser.setFilters({party: null}),
            }}
          />
        )}
        <Chips
          options={statusFilters.map(buildOption)}
          value={browser.statusFilter}
          onChange={statusFilter => browser.setFilters({statusFilter})}
        />
        {isChoosingParty && (
          <SelectSheet
            title={partyTitle}
            emptyMessage={t('inbox.noParties')}
            createList={browser.createPartyList}
            value={party}
            onChange={choice => browser.setFilters({party: choice})}
            onClose={() => setIsChoosingParty(false)}
          />
        )}
      </>
    );
  },
);
