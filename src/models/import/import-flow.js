import {action, makeObservable, observable, observableRef} from 'mobx';
import {importFile} from '../../services/api/imports';
import {shareCsv} from '../../utils/share-csv';
import {IMPORT_KINDS} from './import-kinds';

// The server enforces the same limit; checking it here saves the upload.
const MAX_FILE_BYTES = 10 * 1024 * 1024;
// Android's file providers disagree on the type of a CSV file.
const MIME_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/csv',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];
const PREVIOUS_STEPS = {columns: 'file', preview: 'columns'};
const DEFAULT_OPTIONS = {
  columnMapping: {},
  sheetName: null,
  decimalSeparator: null,
};

/** One import, through the steps file, columns, preview and done. */
export class ImportFlow {
  step = 'file';
  file = null;
  /** The latest reply. Until the step is 'done', it is that of a dry run. */
  result = null;
  /** Headers by field, as the user has edited them. */
  columnMapping = {};
  decimalSeparator = null;
  /** `{isDryRun, sentFraction}` while a request is under way. */
  request = null;
  error = null;

  #workspace;

  constructor(workspace, kind) {
    this.#workspace = workspace;
    this.kind = kind;
    makeObservable(this, {
      step: observable,
      file: observableRef,
      result: observableRef,
      columnMapping: observableRef,
      decimalSeparator: observable,
      request: observableRef,
      error: observableRef,
      setState: action,
    });
  }

  get canGoBack() {
    return this.step in PREVIOUS_STEPS;
  }

  get changeCount() {
    return this.result.createdCount + this.result.updatedCount;
  }

  setState(values) {
    Object.assign(this, values);
  }

  goBack() {
    this.setState({step: PREVIOUS_STEPS[this.step], error: null});
  }

  shareTemplate() {
    const {services, membership} = this.#workspace;
    const headers = IMPORT_KINDS[this.kind].headers[membership.role];
    return shareCsv(
      services.sharing,
      `shelfway-${this.kind}.csv`,
      `${headers.join(',')}\r\n`,
    );
  }

  async chooseFile() {
    const {documentPicker} = this.#workspace.services;
    const file = await documentPicker.pick({mimeTypes: MIME_TYPES});
    if (file?.size > MAX_FILE_BYTES) {
      this.setState({error: {code: 'import_file_too_large'}});
    } else if (file) {
      await this.#sendFile('columns', {...DEFAULT_OPTIONS, file});
    }
  }

  chooseSheet(sheetName) {
    return this.#sendFile('columns', {...DEFAULT_OPTIONS, sheetName});
  }

  /** Gives `field` the column `header`, or none for null. A column serves one field. */
  mapColumn(field, header) {
    const entries = Object.entries(this.columnMapping).map(
      ([name, current]) => [name, current === header ? null : current],
    );
    this.setState({
      columnMapping: {...Object.fromEntries(entries), [field]: header},
    });
  }

  async showPreview() {
    const {columnMapping, missingFields} = this.result;
    const isCurrent = Object.entries(columnMapping).every(
      ([field, header]) => this.columnMapping[field] === header,
    );
    if (!isCurrent) {
      await this.#sendFile('preview');
    } else if (missingFields.length > 0) {
      this.setState({error: {code: 'import_missing_columns'}});
    } else {
      this.setState({step: 'preview', error: null});
    }
  }

  chooseDecimalSeparator(decimalSeparator) {
    return this.#sendFile('preview', {decimalSeparator});
  }

  importRows() {
    return this.#workspace.applyChange(
      IMPORT_KINDS[this.kind].topics,
      this.#sendFile('done'),
    );
  }

  /** Moves to `step` and adopts `changes` if the request succeeds. Never rejects. */
  async #sendFile(step, changes) {
    const isDryRun = step !== 'done';
    const {file, ...options} = {
      file: this.file,
      columnMapping: this.columnMapping,
      sheetName: this.result?.sheetName,
      decimalSeparator: this.decimalSeparator,
      ...changes,
    };
    const showProgress = sentFraction =>
      this.setState({request: {isDryRun, sentFraction}, error: null});
    showProgress(0);
    try {
      const result = await importFile(
        this.#workspace.api,
        this.kind,
        {...options, file: file.formPart, dryRun: isDryRun},
        fraction => this.request && showProgress(fraction),
      );
      this.setState({
        step: result.missingFields.length > 0 ? 'columns' : step,
        file,
        result,
        columnMapping: result.columnMapping,
        decimalSeparator: options.decimalSeparator,
        request: null,
      });
    } catch (error) {
      this.setState({error, request: null});
    }
  }
}
