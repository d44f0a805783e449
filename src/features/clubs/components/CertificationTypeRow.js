import { useTranslation } from 'react-i18next';
import { useDeleteCertificationTypeMutation } from '../../../api';
import { IconButton, ListRow, Row, useAction } from '../../../components';

/** @param {{certificationType: import('../../../api/generated/types').CertificationType}} props */
const CertificationTypeRow = ({ certificationType: { id, name }, onRename }) => {
  const { t } = useTranslation('clubs');
  const [deleteType] = useDeleteCertificationTypeMutation();
  const [confirmDeletion] = useAction(() => deleteType({ certificationTypeId: id }).unwrap(), {
    confirmation: {
      title: t('certificationTypes.deleteTitle', { name }),
      message: t('certificationTypes.deleteMessage'),
      confirmLabel: t('actions.delete'),
      isDestructive: true,
    },
  });

  return (
    <ListRow
      icon="certificate-outline"
      title={name}
      trailing={
        <Row gap="xs">
          <IconButton
            variant="plain"
            icon="pencil-outline"
            label={`${t('certificationTypes.rename')}: ${name}`}
            onPress={onRename}
          />
          <IconButton
            variant="plain"
            icon="trash-can-outline"
            label={`${t('actions.delete')}: ${name}`}
            onPress={() => confirmDeletion()}
          />
        </Row>
      }
    />
  );
};

export default CertificationTypeRow;
