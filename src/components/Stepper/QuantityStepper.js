import {useState} from 'react';
import {QuantitySheet} from '../QuantitySheet/QuantitySheet';
import {Stepper} from './Stepper';

/** A Stepper from 0 to `max` with its own QuantitySheet. */
export const QuantityStepper = props => {
  const [isTyping, setIsTyping] = useState(false);
  return (
    <>
      <Stepper {...props} onPressValue={() => setIsTyping(true)} />
      {isTyping && (
        <QuantitySheet {...props} min={0} onClose={() => setIsTyping(false)} />
      )}
    </>
  );
};
