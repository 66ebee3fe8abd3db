import {autorun, observable, runInAction} from 'mobx';

/**
 * The observable state of a fake. With `persistence` (the browser's localStorage) it survives
 * a reload, as the state of a real device survives a restart of the app.
 */
export const createFakeState = (name, defaults, persistence) => {
  const key = `fake:${name}`;
  const state = observable({
    ...defaults,
    ...JSON.parse(persistence?.getItem(key) ?? '{}'),
  });
  if (persistence) {
    autorun(() => persistence.setItem(key, JSON.stringify(state)));
  }
  const setState = values => runInAction(() => Object.assign(state, values));
  return [state, setState];
};
