import {listSurveys} from '../../services/api/surveys';
import {PagedList} from '../data/paged-list';

/** The surveys that a scout or an admin can read. */
export class SurveyStore {
  #workspace;

  constructor(workspace) {
    this.#workspace = workspace;
    this.list = new PagedList(workspace, {
      cacheName: 'surveys',
      topics: ['survey'],
      fetchPage: params => listSurveys(workspace.api, params),
    });
  }

  /** Surveys that are not on the server yet, in the server's shape, newest first. */
  get queuedSurveys() {
    const listedClientIds = new Set(
      this.list.items.map(survey => survey.clientId),
    );
    return this.#workspace
      .listQueuedItems('survey')
      .filter(item => !listedClientIds.has(item.clientId))
      .map(({clientId, payload, error}) => ({
        ...payload,
        clientId,
        syncState: error ? 'failed' : 'waiting',
      }))
      .reverse();
  }

  isConverted({clientId, convertedRetailerId}) {
    return (
      Boolean(convertedRetailerId) ||
      this.#workspace
        .listQueuedItems('conversion')
        .some(item => item.payload.surveyClientId === clientId)
    );
  }
}
