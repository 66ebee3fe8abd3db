import {createPressDispatcher} from '../../src/services/device/press-dispatcher';
import {createFakeState} from './fake-state';

export const createFakeNotifications = persistence => {
  const [state, setState] = createFakeState(
    'notifications',
    {isPermitted: true, shown: []},
    persistence,
  );
  const {dispatchPress, onPress} = createPressDispatcher();
  const listShownExcept = id =>
    state.shown.filter(notification => notification.id !== id);

  return {
    state,
    setPermission: isPermitted => setState({isPermitted}),
    press(id) {
      const {data} = state.shown.find(notification => notification.id === id);
      setState({shown: listShownExcept(id)});
      dispatchPress({...data});
    },

    checkPermission: async () => state.isPermitted,
    requestPermission: async () => state.isPermitted,
    async show({id, title, body, data = {}, channelName}) {
      const values = [id, channelName, ...Object.values(data)];
      if (values.some(value => typeof value !== 'string')) {
        throw new Error(
          `id, channelName and the values of data must be strings, got ${JSON.stringify(values)}`,
        );
      }
      if (state.isPermitted) {
        setState({shown: [...listShownExcept(id), {id, title, body, data}]});
      }
    },
    async cancelAll() {
      setState({shown: []});
    },
    onPress,
  };
};
