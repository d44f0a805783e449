import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useGetInventoryItemQuery, useListStockAdjustmentsInfiniteQuery } from '../../../api';
import {
  Button,
  QueryList,
  QueryView,
  Row,
  Screen,
  SectionHeader,
  Skeleton,
  Text,
} from '../../../components';
import combineRefetch from '../../../components/query/combineRefetch';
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
    <Row>
      <Button
        variant="secondary"
        label={t('adjust.correction.action')}
        onPress={() => setReason('correction')}
        style={styles.button}
      />
      <Button
        label={t('adjust.restock.action')}
        onPress={() => setReason('restock')}
        style={styles.button}
      />
    </Row>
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

const styles = StyleSheet.create({
  button: { flex: 1 },
});

export default InventoryScreen;
