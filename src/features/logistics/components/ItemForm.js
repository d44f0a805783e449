import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCreateLogisticsItemMutation, useUpdateLogisticsItemMutation } from '../../../api';
import {
  ChipField,
  FormScreen,
  ListGroup,
  ListRow,
  TextField,
  useApiForm,
  useToast,
} from '../../../components';
import { formatDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { buildNameSchema, yup } from '../../../utils/validation';
import UploadField from '../../uploads/components/UploadField';
import { STATUSES } from '../checklist';
import DeleteItemButton from './DeleteItemButton';
import PlanningFields from './PlanningFields';

const MAX_NOTES_LENGTH = 2000;
const MAX_ATTACHMENT_COUNT = 10;
const NEW_ITEM = {
  title: '',
  category: 'permit',
  owner: null,
  dueOn: null,
  status: 'todo',
  notes: '',
  attachments: [],
};

const schema = yup.object({
  title: buildNameSchema(),
  notes: yup.string().trim().max(MAX_NOTES_LENGTH),
});

const toOwnerBody = ({ status, notes, attachments }) => ({
  status,
  notes,
  attachmentIds: attachments.map(upload => upload.id),
});

const toOrganizerBody = ({ title, category, owner, dueOn, ...values }) => ({
  ...toOwnerBody(values),
  title,
  category,
  dueOn,
  ownerId: owner?.id ?? null,
});

/** @param {{item?: import('../../../api/generated/types').LogisticsItem}} props */
const ItemForm = ({ tournamentId, checklist, item }) => {
  const { t } = useTranslation('logistics');
  const navigation = useNavigation();
  const showToast = useToast();
  const [createItem] = useCreateLogisticsItemMutation();
  const [updateItem] = useUpdateLogisticsItemMutation();
  const { isOrganizer } = checklist;

  const form = useApiForm({
    schema,
    defaultValues: item ?? NEW_ITEM,
    onSubmit: async values => {
      const body = isOrganizer ? toOrganizerBody(values) : toOwnerBody(values);
      const request = item
        ? updateItem({ itemId: item.id, body })
        : createItem({ body: { ...body, tournamentId } });
      await request.unwrap();
      showToast(t('saved'));
      navigation.goBack();
    },
  });
  const { control } = form;

  return (
    <FormScreen
      form={form}
      title={t(item ? 'item' : 'addItem')}
      subtitle={checklist.tournamentName}
      actions={item && isOrganizer && <DeleteItemButton item={item} form={form} />}
    >
      {item && !isOrganizer ? (
        <ListGroup>
          <ListRow
            icon="clipboard-check-outline"
            title={item.title}
            subtitle={joinDetails(
              t(`categories.${item.category}`),
              item.dueOn && formatDate(item.dueOn),
            )}
          />
        </ListGroup>
      ) : (
        <PlanningFields control={control} />
      )}
      <ChipField
        control={control}
        name="status"
        label={t('fields.status')}
        options={STATUSES.map(value => ({ value, label: t(`statuses.${value}`) }))}
      />
      <TextField multiline control={control} name="notes" label={t('fields.notes')} />
      <UploadField
        form={form}
        name="attachments"
        label={t('fields.attachments')}
        maxCount={MAX_ATTACHMENT_COUNT}
      />
    </FormScreen>
  );
};

export default ItemForm;
