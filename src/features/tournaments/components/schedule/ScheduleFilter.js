import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ChipBar, Column, IconButton, Row, SearchInput } from '../../../../components';
import { spacing } from '../../../../theme';
import { UNASSIGNED_GROUP } from '../../scheduleRows';

/** @param {{schedule: import('../../../../api/generated/types').TournamentSchedule}} props */
const ScheduleFilter = ({ schedule, group, onGroupChange, onSearch }) => {
  const { t } = useTranslation('tournaments');
  const [isSearching, setIsSearching] = useState(false);
  const unassignedCount = schedule.unassignedEntries.length;
  const options = [
    unassignedCount > 0 && {
      value: UNASSIGNED_GROUP,
      label: t('schedule.unassigned', { unassignedCount }),
    },
    ...schedule.relays.map(({ number }) => ({ value: number, label: t('relay', { number }) })),
  ].filter(Boolean);

  const toggleSearch = () => {
    onSearch('');
    setIsSearching(!isSearching);
  };

  return (
    <Row gap="xs" style={styles.bar}>
      <Column flex={1}>
        {isSearching ? (
          <SearchInput
            autoFocus
            placeholder={t('entries.search')}
            onSearch={onSearch}
            style={styles.search}
          />
        ) : (
          <ChipBar options={options} value={group} onChange={onGroupChange} />
        )}
      </Column>
      <IconButton
        variant="plain"
        icon={isSearching ? 'close' : 'magnify'}
        label={isSearching ? t('actions.close') : t('actions.search')}
        onPress={toggleSearch}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  bar: { paddingRight: spacing.sm },
  search: { marginLeft: spacing.lg },
});

export default ScheduleFilter;
