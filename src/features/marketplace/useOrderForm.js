import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { v4 as generateUuid } from 'uuid';
import { useCreateOrderMutation } from '../../api';
import { useApiForm } from '../../components';
import { yup } from '../../utils/validation';
import { useActingAthlete } from '../clubs/hooks';
import { removeCartProducts, selectShippingAddress, setShippingAddress } from './cartSlice';

const MAX_ADDRESS_LENGTH = 300;
const MAX_NOTE_LENGTH = 200;

const schema = yup.object({
  deliveryMethod: yup.string(),
  shippingAddress: yup
    .string()
    .trim()
    .when('deliveryMethod', {
      is: 'shipping',
      then: address => address.required().max(MAX_ADDRESS_LENGTH),
      otherwise: address => address.strip(),
    }),
  note: yup.string().trim().max(MAX_NOTE_LENGTH),
});

/** The form that turns one seller's cart `lines` into an order and opens its checkout. */
const useOrderForm = (lines, { isLastOrder }) => {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const buyer = useActingAthlete();
  const savedAddress = useSelector(selectShippingAddress);
  const [id] = useState(generateUuid);
  const [createOrder] = useCreateOrderMutation();

  // The order goes under checkout on the stack, so going back shows where the items went.
  const openCheckout = orderId => {
    if (isLastOrder) {
      navigation.replace('OrderDetail', { orderId });
    } else {
      navigation.navigate('OrderDetail', { orderId });
    }
    navigation.navigate('Checkout', { purpose: 'order', referenceId: orderId });
  };

  return useApiForm({
    schema,
    defaultValues: { deliveryMethod: 'collection', shippingAddress: savedAddress, note: '' },
    onSubmit: async ({ shippingAddress, note }) => {
      const orderLines = lines.map(({ product, quantity }) => ({
        productId: product.id,
        quantity,
      }));
      const order = await createOrder({
        body: { id, userId: buyer?.id, lines: orderLines, shippingAddress, note },
      }).unwrap();
      openCheckout(order.id);
      const productIds = order.lines.map(line => line.productId);
      dispatch(removeCartProducts({ clubId: order.clubId, productIds }));
      if (shippingAddress) {
        dispatch(setShippingAddress(shippingAddress));
      }
    },
  });
};

export default useOrderForm;
