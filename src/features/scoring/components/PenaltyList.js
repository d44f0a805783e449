import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeletePenaltyMutation } from '../../../api';
import { Field, IconButton, ListGroup, ListRow, useAction } from '../../../components';
import { formatNumber } from '../../../utils/numbers';
import PenaltySheet from './PenaltySheet';

/** Adding and revoking a penalty take effect at once. */
const PenaltyList = ({ tournament, athlete }) => {
  const { t } = useTranslation('scoring');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [deletePenalty] = useDeletePenaltyMutation();
  const [revokePenalty, isRevoking] = useAction(
    penaltyId => deletePenalty({ penaltyId }).unwrap(),
    {
      confirmation: {
        title: t('penalty.revokeTitle'),
        message: t('penalty.revokeMessage'),
        confirmLabel: t('penalty.revoke'),
        isDestructive: true,
      },
    },
  );

  return (
    <Field label={t('penalty.title')}>
      <ListGroup>
        {athlete.penalties.map(({ id, series, points, reason }) => (
          <ListRow
            key={id}
            icon="gavel"
            tone="warning"
            title={t('penalty.summary', { points: formatNumber(points), number: series })}
            subtitle={reason}
            trailing={
              <IconButton
                icon="delete-outline"
                variant="plain"
                label={t('penalty.revoke')}
                disabled={isRevoking}
                onPress={() => revokePenalty(id)}
              />
            }
          />
        ))}
        <ListRow icon="plus" title={t('penalty.add')} onPress={() => setIsSheetOpen(true)} />
      </ListGroup>
      {isSheetOpen && (
        <PenaltySheet
          tournament={tournament}
          athlete={athlete}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Field>
  );
};

export default PenaltyList;
