import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUpdateWaiverTemplateMutation } from '../../../api';
import { MenuButton, useAction } from '../../../components';

/** @param {{template: import('../../../api/generated/types').WaiverTemplate}} props */
const WaiverTemplateMenu = ({ template }) => {
  const { t } = useTranslation('waivers');
  const navigation = useNavigation();
  const [updateTemplate] = useUpdateWaiverTemplateMutation();
  const templateId = template.id;

  const setArchived = isArchived => updateTemplate({ templateId, body: { isArchived } }).unwrap();

  const [restoreTemplate] = useAction(() => setArchived(false), { successMessage: t('saved') });
  const [archiveTemplate] = useAction(() => setArchived(true), {
    confirmation: {
      title: t('templates.archiveTitle'),
      message: t('templates.archiveMessage'),
      confirmLabel: t('templates.archive'),
      isDestructive: true,
    },
    successMessage: t('templates.archived'),
  });

  const actions = [
    {
      icon: 'pencil-outline',
      title: t('actions.edit'),
      subtitle: t('templates.editHint'),
      onPress: () => navigation.navigate('WaiverTemplateForm', { templateId }),
    },
    template.isArchived
      ? { icon: 'restore', title: t('templates.restore'), onPress: restoreTemplate }
      : {
          icon: 'archive-outline',
          tone: 'danger',
          title: t('templates.archive'),
          onPress: archiveTemplate,
        },
  ];

  return <MenuButton title={template.title} actions={actions} />;
};

export default WaiverTemplateMenu;
