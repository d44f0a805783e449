import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import {
  ChoiceRow,
  IconButton,
  ListGroup,
  ListRow,
  SectionHeader,
  Sheet,
} from '../../../components';
import { getPersonName } from '../../../utils/people';
import { selectEntryOrder, setEntryOrder } from '../scoringSlice';

const ENTRY_ORDERS = ['lane', 'series'];

/** The header buttons of score entry. */
const ScoreEntryMenu = ({ tournament, athlete }) => {
  const { t } = useTranslation('scoring');
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const entryOrder = useSelector(selectEntryOrder);
  const [isOpen, setIsOpen] = useState(false);
  const { userId } = athlete;

  const openScreen = (name, params) => {
    setIsOpen(false);
    navigation.navigate(name, { tournamentId: tournament.id, ...params }, { pop: true });
  };

  return (
    <>
      <IconButton
        icon="history"
        label={t('history.title')}
        onPress={() => openScreen('ScoreHistory', { userId })}
      />
      <IconButton icon="dots-vertical" label={t('actions.more')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={t('title')} onClose={() => setIsOpen(false)}>
          <ListGroup>
            <ListRow
              icon="gavel"
              title={t('result.title')}
              subtitle={getPersonName(athlete)}
              onPress={() => openScreen('ResultForm', { userId })}
            />
            {tournament.format === 'bracket' && (
              <ListRow
                icon="tournament"
                title={t('enterMatchResults')}
                onPress={() => openScreen('TournamentDetail', { tab: 'bracket' })}
              />
            )}
            <ListRow
              icon="table-arrow-up"
              title={t('import.title')}
              onPress={() => openScreen('ScoreImport')}
            />
          </ListGroup>
          <SectionHeader title={t('entryOrder.title')} />
          <ListGroup>
            {ENTRY_ORDERS.map(order => (
              <ChoiceRow
                key={order}
                title={t(`entryOrder.${order}`)}
                subtitle={t(`entryOrder.${order}Hint`)}
                isSelected={order === entryOrder}
                onPress={() => dispatch(setEntryOrder(order))}
              />
            ))}
          </ListGroup>
        </Sheet>
      )}
    </>
  );
};

export default ScoreEntryMenu;
