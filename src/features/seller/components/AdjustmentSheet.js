import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';
import { useCreateStockAdjustmentMutation } from '../../../api';
import { Sheet, SubmitButton, TextField, useApiForm, useToast } from '../../../components';
import { buildMessage, yup } from '../../../utils/validation';
import { buildQuantitySchema, getStockDelta } from '../stock';

const MAX_NOTE_LENGTH = 200;

const buildSchema = (reason, stock) =>
  yup.object({
    quantity: buildQuantitySchema().test(
      'delta',
      buildMessage('seller:adjust.unchanged'),
      quantity => quantity === null || getStockDelta(reason, quantity, stock) !== 0,
    ),
    note: yup.string().trim().max(MAX_NOTE_LENGTH),
  });

/**
 * Records a `restock` or a `correction`.
 *
 * @param {{ product: import('../../../api/generated/types').InventoryItem }} props
 */
const AdjustmentSheet = ({ product, reason, onClose }) => {
  const { t } = useTranslation('seller');
  const showToast = useToast();
  const [id] = useState(generateUuid);
  const [createStockAdjustment] = useCreateStockAdjustmentMutation();
  const form = useApiForm({
    schema: buildSchema(reason, product.stock),
    defaultValues: { quantity: '', note: '' },
    onSubmit: async ({ quantity, note }) => {
      const delta = getStockDelta(reason, quantity, product.stock);
      const adjustment = await createStockAdjustment({
        productId: product.id,
        body: { id, reason, delta, note },
      }).unwrap();
      showToast(t('adjust.saved', { stock: adjustment.resultingStock }));
      onClose();
    },
  });

  return (
    <Sheet
      title={t(`adjustmentKinds.${reason}`)}
      onClose={onClose}
      footer={<SubmitButton form={form} />}
    >
      <TextField
        control={form.control}
        name="quantity"
        label={t(`adjust.${reason}.quantity`)}
        hint={t(`adjust.${reason}.hint`, { stock: product.stock })}
        inputMode="numeric"
      />
      <TextField control={form.control} name="note" label={t('payments:entryForm.note')} />
    </Sheet>
  );
};

export default AdjustmentSheet;
