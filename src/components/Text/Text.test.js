import {render, screen} from '@testing-library/react-native';
import {Text} from './Text';

const renderText = text => {
  render(<Text>{text}</Text>);
  return screen.toJSON().children[0];
};

test('a size is joined to its unit by a no-break space', () => {
  expect(renderText('Butter Cookies 120 g')).toBe('Butter Cookies 120\u00A0g');
});

test('a line may break between a number and an ordinary word', () => {
  expect(renderText('Buy 10 get 1')).toBe('Buy 10 get 1');
});
