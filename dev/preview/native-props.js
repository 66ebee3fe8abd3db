/**
 * Returns the props of the components that rendered a DOM `element`. react-native-web drops the
 * ones that only a phone applies, such as `hitSlop`, so they are read from React's tree.
 */
export const getNativeProps = element => {
  const fiberKey = Object.keys(element).find(key =>
    key.startsWith('__reactFiber$'),
  );
  let fiber = element[fiberKey];
  let props = {};
  do {
    props = {...fiber?.memoizedProps, ...props};
    fiber = fiber?.return;
  } while (fiber && typeof fiber.type !== 'string');
  return props;
};
