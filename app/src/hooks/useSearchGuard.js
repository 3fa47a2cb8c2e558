import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useChange } from '../store/changes';
import { cancelBooking } from '../store/resources/bookings';

/** Turns every way of going back from an open search into a question, and leaves once the search is cancelled. */
export function useSearchGuard(bookingId, isOpen) {
  const navigation = useNavigation();
  const [exit, setExit] = useState(null);
  const [step, setStep] = useState('staying');
  // A rider who closed the question before the answer came is shown that answer.
  const leave = () => setStep((now) => (now === 'asking' ? 'closing' : now));
  const cancel = useChange(cancelBooking, { subject: bookingId, onSuccess: leave });

  usePreventRemove(isOpen && step !== 'leaving', ({ data }) => {
    cancel.reset();
    setExit(data.action);
    setStep('asking');
  });

  // A search that has ended, by itself or with a ride, leaves nothing to ask.
  if (step === 'asking' && !isOpen && !cancel.busy) setStep('staying');

  useEffect(() => {
    if (step === 'leaving') navigation.dispatch(exit);
  }, [step, exit, navigation]);

  return {
    asking: step === 'asking',
    isEnding: (cancel.busy && !cancel.unknown) || step === 'closing' || step === 'leaving',
    cancel,
    stopSearch: () => cancel.run(bookingId),
    leave,
    stay: () => setStep('staying'),
    onClosed: () => setStep((now) => (now === 'closing' ? 'leaving' : now)),
  };
}
