import { useState } from 'react';
import AffectedBookingsSheet from './components/AffectedBookingsSheet';

/**
 * For requests that can take lanes from bookings. `sendWithConsent(cancelBookings => promise)`
 * sends the request and, if bookings are in the way, lists them and repeats it once the organizer
 * agrees. It resolves to false if they decline. The caller renders `consentSheet`.
 */
const useBookingCancellationConsent = () => {
  const [request, setRequest] = useState(null);

  const requestConsent = async details => {
    const hasConsented = await new Promise(resolve => setRequest({ details, resolve }));
    setRequest(null);
    return hasConsented;
  };

  const sendWithConsent = async sendRequest => {
    try {
      await sendRequest(false);
      return true;
    } catch (error) {
      if (error.code !== 'bookings_affected') {
        throw error;
      }
      const hasConsented = await requestConsent(error.details);
      if (hasConsented) {
        await sendRequest(true);
      }
      return hasConsented;
    }
  };

  const consentSheet = request && (
    <AffectedBookingsSheet
      count={request.details.count}
      bookings={request.details.bookings}
      onAnswer={request.resolve}
    />
  );

  return { sendWithConsent, consentSheet };
};

export default useBookingCancellationConsent;
