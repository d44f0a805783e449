import { useTranslation } from 'react-i18next';
import { useDeleteLaneBlockMutation } from '../../../api';
import { ActionSheet, useAction } from '../../../components';
import { formatDate } from '../../../utils/dates';

/** Removes a block or, if `date` is given, offers to free only that date of it. */
const BlockActionSheet = ({ blockId, title, date, onClose }) => {
  const { t } = useTranslation('range');
  const [deleteLaneBlock] = useDeleteLaneBlockMutation();
  const [releaseDate] = useAction(() => deleteLaneBlock({ blockId, date }).unwrap(), {
    successMessage: t('blocks.released'),
  });
  const [removeBlock] = useAction(() => deleteLaneBlock({ blockId }).unwrap(), {
    successMessage: t('blocks.released'),
    confirmation: {
      title: t('blocks.removeTitle', { title }),
      message: t('blocks.removeMessage'),
      confirmLabel: t('blocks.remove'),
      isDestructive: true,
    },
  });

  const actions = [
    date && {
      icon: 'calendar-today',
      title: t('blocks.releaseDate'),
      subtitle: formatDate(date, 'weekdayDayMonth'),
      onPress: releaseDate,
    },
    { icon: 'delete-outline', tone: 'danger', title: t('blocks.remove'), onPress: removeBlock },
  ];
  return <ActionSheet title={title} actions={actions.filter(Boolean)} onClose={onClose} />;
};

export default BlockActionSheet;
