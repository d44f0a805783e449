import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetInventoryItemQuery, useListStockAdjustmentsInfiniteQuery } from '../../../api';
import {
  Button,
  ButtonRow,
  combineRefetch,
  QueryList,
  QueryView,
  Screen,
  SectionHeader,
  Skeleton,
  Text,
} from '../../../components';
import AdjustmentRow from '../components/AdjustmentRow';
import AdjustmentSheet from '../components/AdjustmentSheet';
import StockCard from '../components/StockCard';

const SKELETON = <Skeleton cardHeights={[150]} />;

const InventoryScreen = ({ route }) => {
  const { t } = useTranslation('seller');
  const { productId } = route.params;
  const itemQuery = useGetInventoryItemQuery({ productId });
  const adjustmentsQuery = useListStockAdjustmentsInfiniteQuery({ productId });
  const [reason, setReason] = useState(null);
  const product = itemQuery.currentData;

  const footer = product && (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('adjust.correction.action')}
        onPress={() => setReason('correction')}
      />
      <Button label={t('adjust.restock.action')} onPress={() => setReason('restock')} />
    </ButtonRow>
  );

  return (
    <Screen title={t('sections.inventory')} footer={footer}>
      <QueryView query={itemQuery} skeleton={SKELETON} isScrollable={false}>
        {() => (
          <QueryList
            query={combineRefetch(adjustmentsQuery, itemQuery)}
            skeleton={SKELETON}
            hasOfflineBanner={false}
            header={
              <>
                <StockCard product={product} />
                <SectionHeader title={t('inventory.history')} />
              </>
            }
            renderItem={({ item }) => <AdjustmentRow adjustment={item} />}
            emptyState={<Text color="textMuted">{t('inventory.noHistory')}</Text>}
          />
        )}
      </QueryView>
      {reason && (
        <AdjustmentSheet product={product} reason={reason} onClose={() => setReason(null)} />
      )}
    </Screen>
  );
};

export default InventoryScreen;
