import {useRef} from 'react';
import {Platform, ScrollView, TextInput} from 'react-native';

// Leaves room for the error message under a field.
const INPUT_CLEARANCE = 32;

/**
 * A ScrollView that keeps the focused input visible when the keyboard makes it shorter. Android
 * does that itself; iOS can leave the input under the footer that rises with the keyboard.
 */
export const InputScrollView = ({ref, ...props}) => {
  const ownRef = useRef(null);
  const scrollRef = ref ?? ownRef;
  const offsetRef = useRef(0);

  const handleScroll = ({nativeEvent}) => {
    offsetRef.current = nativeEvent.contentOffset.y;
  };
  const scrollToFocusedInput = ({nativeEvent: {layout}}) => {
    const scrollView = scrollRef.current;
    // The callback is not called for an input outside this ScrollView.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      scrollView.getInnerViewRef(),
      (_left, top, _width, height) => {
        const minOffset = top + height + INPUT_CLEARANCE - layout.height;
        if (offsetRef.current < minOffset) {
          scrollView.scrollTo({y: minOffset});
        }
      },
    );
  };

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      {...(Platform.OS === 'ios' && {
        onScroll: handleScroll,
        onLayout: scrollToFocusedInput,
      })}
      {...props}
    />
  );
};
