import i18next from 'i18next';
import {getSurveyReference} from '../../services/api/surveys';
import {Resource} from '../data/resource';
import {removeDuplicateBrands} from './brands';
import {calculatePhoneChecksum, findSimilarShop} from './duplicates';

const LISTED_COMPETITOR_COUNT = 6;
const EMPTY_REFERENCE = {
  ownBrands: [],
  competitorBrands: [],
  areas: [],
  distributors: [],
  nearbyShops: [],
  phoneChecksums: [],
};

/** A scout's queued writes, and the saved data that lets their forms work offline. */
export class ScoutStore {
  #workspace;
  #lastPin;

  constructor(workspace) {
    this.#workspace = workspace;
    this.resource = new Resource(workspace, {
      cacheName: 'surveyReference',
      topics: ['retailer'],
      fetchData: () => getSurveyReference(workspace.api, this.#lastPin),
    });
    this.dispose = this.resource.watch();
  }

  get reference() {
    return this.resource.data ?? EMPTY_REFERENCE;
  }

  /** The brands that the form lists: the company's, frequent competitors, and any typed offline. */
  get listedBrands() {
    const {ownBrands, competitorBrands} = this.reference;
    return removeDuplicateBrands([
      ...ownBrands,
      ...competitorBrands.slice(0, LISTED_COMPETITOR_COUNT),
      ...this.#workspace
        .listQueuedItems('survey')
        .flatMap(item => item.payload.brandsPresent),
    ]);
  }

  /** Reads the location, and loads the shops around it for the duplicate warning. */
  async capturePosition() {
    const position =
      await this.#workspace.services.location.getCurrentPosition();
    this.#lastPin = {lat: position.lat, lng: position.lng};
    this.resource.load();
    return position;
  }

  /** `editedItem` is the queue item being edited, which is no duplicate of itself. */
  findSimilarShop(name, position, editedItem) {
    const queuedShops = this.#listQueuedRetailers(editedItem).map(
      item => item.summary.shop,
    );
    return findSimilarShop(
      [...this.reference.nearbyShops, ...queuedShops],
      name,
      position,
    );
  }

  isPhoneListed(phone, editedItem) {
    const checksum = calculatePhoneChecksum(phone);
    return (
      this.reference.phoneChecksums.includes(checksum) ||
      this.#listQueuedRetailers(editedItem).some(
        item => calculatePhoneChecksum(item.payload.phone) === checksum,
      )
    );
  }

  /** Resolves to the survey with its clientId. */
  async saveSurvey(values, editedItem) {
    const payload = {
      surveyedAt: new Date().toISOString(),
      ...editedItem?.payload,
      ...values,
    };
    const clientId = await this.#save(
      {type: 'survey', payload, summary: {}},
      editedItem,
    );
    return {...payload, clientId};
  }

  /** `shop` is `{name, category, lat, lng}`, plus `surveyClientId` when it comes from a survey. */
  saveRetailer(shop, details, editedItem) {
    const {surveyClientId} = shop;
    const item = surveyClientId
      ? {
          type: 'conversion',
          payload: {surveyClientId, ...details},
          dependsOn: [surveyClientId],
        }
      : {type: 'retailer', payload: {...shop, ...details}};
    return this.#save({...item, summary: {shop}}, editedItem);
  }

  listSavedData() {
    const {data, updatedAt} = this.resource;
    if (!data) {
      return [];
    }
    const title = i18next.t('surveys.savedData', {
      count: data.nearbyShops.length,
    });
    return [{key: 'surveyReference', icon: 'store-outline', title, updatedAt}];
  }

  #listQueuedRetailers(editedItem) {
    return ['conversion', 'retailer']
      .flatMap(type => this.#workspace.listQueuedItems(type))
      .filter(item => item.clientId !== editedItem?.clientId);
  }

  async #save(item, editedItem) {
    const {account, services} = this.#workspace;
    const clientId = editedItem?.clientId ?? services.generateId();
    await (editedItem
      ? account.syncQueue.resend(clientId, item)
      : this.#workspace.enqueue({...item, clientId}));
    return clientId;
  }
}
