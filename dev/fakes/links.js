import {createFakeState} from './fake-state';

export const createFakeLinks = persistence => {
  const [state, setState] = createFakeState('links', {opened: []}, persistence);
  const openLink = async link => {
    setState({opened: [...state.opened, link]});
    return true;
  };
  return {
    state,

    callPhone: phone => openLink({type: 'phone', phone}),
    openMaps: ({lat, lng, label}) => openLink({type: 'maps', lat, lng, label}),
    openSettings: () => openLink({type: 'settings'}),
  };
};
