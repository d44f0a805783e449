import { useTranslation } from 'react-i18next';
import { useResolveContentReportMutation } from '../../../api';
import { Button, ButtonRow, useAction } from '../../../components';

/** @param {{report: import('../../../api/generated/types').ContentReport}} props */
const ReportActions = ({ report }) => {
  const { t } = useTranslation('moderation');
  const [resolveContentReport] = useResolveContentReportMutation();

  const resolveReport = resolution =>
    resolveContentReport({ reportId: report.id, body: { resolution } }).unwrap();

  const [dismissReport, isDismissing] = useAction(() => resolveReport('dismissed'), {
    successMessage: t('queue.dismissSuccess'),
  });
  const [removeContent, isRemoving] = useAction(() => resolveReport('removed'), {
    confirmation: {
      title: t('queue.removeTitle'),
      message: report.productId ? t('queue.removeListing') : t('queue.removeMessage'),
      confirmLabel: t('actions.remove'),
      isDestructive: true,
    },
    successMessage: t('queue.removeSuccess'),
  });

  return (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('queue.dismiss')}
        isBusy={isDismissing}
        onPress={dismissReport}
      />
      <Button
        variant="danger"
        label={t('actions.remove')}
        isBusy={isRemoving}
        onPress={removeContent}
      />
    </ButtonRow>
  );
};

export default ReportActions;
