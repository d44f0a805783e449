import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDeleteLogisticsItemMutation } from '../../../api';
import { IconButton, useAction } from '../../../components';

/** @param {{item: import('../../../api/generated/types').LogisticsItem}} props */
const DeleteItemButton = ({ item, form }) => {
  const { t } = useTranslation('logistics');
  const navigation = useNavigation();
  const [deleteLogisticsItem] = useDeleteLogisticsItemMutation();
  const [deleteItem, isDeleting] = useAction(
    async () => {
      form.reset();
      await deleteLogisticsItem({ itemId: item.id }).unwrap();
      navigation.goBack();
    },
    {
      confirmation: {
        title: t('deleteQuestion'),
        message: t('deleteConsequence', { title: item.title }),
        confirmLabel: t('actions.delete'),
        isDestructive: true,
      },
    },
  );

  return (
    <IconButton
      icon="delete-outline"
      label={t('actions.delete')}
      disabled={isDeleting}
      onPress={deleteItem}
    />
  );
};

export default DeleteItemButton;
