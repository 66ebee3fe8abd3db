import {fireEvent, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {TextInput} from 'react-native';
import {describePlatform} from '../../../test/platform';
import {InputScrollView} from './InputScrollView';

/** Returns the calls of `scrollTo` after a resize to 300, with an input from 500 to 548. */
const resizeAtOffset = offset => {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, 500, 320, 48),
  });
  const ref = createRef();
  render(<InputScrollView ref={ref} testID="content" />);
  const content = screen.getByTestId('content');
  fireEvent.scroll(content, {nativeEvent: {contentOffset: {y: offset}}});
  fireEvent(content, 'layout', {nativeEvent: {layout: {height: 300}}});
  return ref.current.scrollTo.mock.calls;
};

beforeEach(() => jest.clearAllMocks());

test('does not scroll while the focused input is visible', () => {
  expect(resizeAtOffset(400)).toEqual([]);
});

describePlatform('ios', () => {
  test('scrolls to a focused input that the resize has hidden', () => {
    expect(resizeAtOffset(0)).toEqual([[{y: 280}]]);
  });
});
