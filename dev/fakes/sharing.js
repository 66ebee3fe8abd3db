import {createFakeState} from './fake-state';

/** Not persisted, because a shared report can exceed the quota of localStorage. */
export const createFakeSharing = () => {
  const [state, setState] = createFakeState('sharing', {
    isFailing: false,
    shared: [],
  });
  const shareItem = async item => {
    if (state.isFailing) {
      throw new Error('The share sheet could not be opened');
    }
    setState({shared: [...state.shared, item]});
  };
  return {
    state,
    setFailing: isFailing => setState({isFailing}),

    shareText: ({title, text}) => shareItem({title, text}),
    shareFile: ({fileName, content, mimeType}) =>
      shareItem({fileName, content, mimeType}),
  };
};
