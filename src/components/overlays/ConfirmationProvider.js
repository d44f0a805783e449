import { createContext, useCallback, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../controls/Button';
import Text from '../Text';
import Sheet from './Sheet';

const ConfirmationContext = createContext(null);

/** Returns `requestConfirmation({title, message, confirmLabel, cancelLabel?, isDestructive?})`, which resolves to a boolean. */
export const useConfirmation = () => useContext(ConfirmationContext);

const ConfirmationProvider = ({ children }) => {
  const { t } = useTranslation();
  const [request, setRequest] = useState(null);
  const requestConfirmation = useCallback(
    options => new Promise(resolve => setRequest({ ...options, resolve })),
    [],
  );

  const resolveRequest = isConfirmed => {
    setRequest(null);
    request.resolve(isConfirmed);
  };

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {request && (
        <Sheet
          title={request.title}
          onClose={() => resolveRequest(false)}
          footer={
            <>
              <Button
                label={request.confirmLabel}
                variant={request.isDestructive ? 'danger' : 'primary'}
                onPress={() => resolveRequest(true)}
              />
              <Button
                label={request.cancelLabel ?? t('actions.cancel')}
                variant="secondary"
                onPress={() => resolveRequest(false)}
              />
            </>
          }
        >
          <Text color="textMuted">{request.message}</Text>
        </Sheet>
      )}
    </ConfirmationContext>
  );
};

export default ConfirmationProvider;
