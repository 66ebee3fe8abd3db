import {listSurveys} from '../../services/api/surveys';
import {PagedList} from '../data/paged-list';
import {watchSentRecords} from '../sync/watch-sent-records';

/** The surveys that a scout or an admin can read. */
export class SurveyStore {
  #workspace;
  #disposers;

  constructor(workspace) {
    this.#workspace = workspace;
    this.list = new PagedList(workspace, {
      cacheName: 'surveys',
      topics: ['survey'],
      fetchPage: params => listSurveys(workspace.api, params),
    });
    this.#disposers = [
      watchSentRecords(workspace, 'survey', survey =>
        this.list.upsertItem(survey),
      ),
      watchSentRecords(workspace, 'conversion', (retailer, {payload}) =>
        this.#markConverted(payload.surveyClientId, retailer.id),
      ),
    ];
  }

  /** Surveys that are not on the server yet, in the server's shape, newest first. */
  get queuedSurveys() {
    const listedClientIds = new Set(
      this.list.items.map(survey => survey.clientId),
    );
    return this.#workspace
      .listQueuedItems('survey')
      .filter(item => !listedClientIds.has(item.clientId))
      .map(({clientId, payload}) => ({...payload, clientId}))
      .reverse();
  }

  isConverted(survey) {
    return Boolean(survey.convertedRetailerId ?? this.#findConversion(survey));
  }

  /** Returns 'failed' or 'waiting' while the survey or its conversion is queued; otherwise null. */
  getSyncState(survey) {
    const {syncQueue} = this.#workspace.account;
    const item =
      syncQueue.findItem(survey.clientId) ?? this.#findConversion(survey);
    if (!item) {
      return null;
    }
    return item.error ? 'failed' : 'waiting';
  }

  dispose() {
    this.#disposers.forEach(dispose => dispose());
  }

  #markConverted(surveyClientId, convertedRetailerId) {
    const survey = this.list.items.find(
      ({clientId}) => clientId === surveyClientId,
    );
    if (survey) {
      this.list.upsertItem({...survey, convertedRetailerId});
    }
  }

  #findConversion({clientId}) {
    return this.#workspace
      .listQueuedItems('conversion')
      .find(item => item.payload.surveyClientId === clientId);
  }
}
