import {createContext, useContext, useEffect, useRef, useState} from 'react';
import {spacing} from '../../theme';

/** Holds the Set of the views of a form's invalid fields. */
export const InvalidFieldsContext = createContext(null);

/** Returns a ref for a field's view, which the form knows while `hasError` is true. */
export const useInvalidFieldRef = hasError => {
  const invalidFields = useContext(InvalidFieldsContext);
  const viewRef = useRef(null);
  useEffect(() => {
    if (hasError && invalidFields) {
      const view = viewRef.current;
      invalidFields.add(view);
      return () => invalidFields.delete(view);
    }
  }, [hasError, invalidFields]);
  return viewRef;
};

/**
 * Scrolls to the topmost invalid field after each submission, since only a text field takes focus.
 * Returns the value of InvalidFieldsContext.
 */
export const useErrorScrolling = (scrollRef, submitCount) => {
  const [invalidFields] = useState(() => new Set());
  useEffect(() => {
    const scrollView = scrollRef.current;
    let minTop = Infinity;
    invalidFields.forEach(view =>
      view.measureLayout(scrollView.getInnerViewRef(), (_left, top) => {
        minTop = Math.min(minTop, top);
        scrollView.scrollTo({y: Math.max(0, minTop - spacing.card)});
      }),
    );
  }, [scrollRef, submitCount, invalidFields]);
  return invalidFields;
};
