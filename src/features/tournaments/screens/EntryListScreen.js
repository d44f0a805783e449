import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api, useGetTournamentQuery, useListRegistrationsInfiniteQuery } from '../../../api';
import {
  Card,
  ChipBar,
  EmptyState,
  Gutter,
  IconButton,
  QueryList,
  Screen,
  SearchInput,
  StatStrip,
  useCsvExport,
} from '../../../components';
import EntryRow from '../components/entries/EntryRow';
import { isActive } from '../status';

const FILTERS = ['entered', 'unpaid', 'waitlist', 'withdrawn'];

const EntryListScreen = ({ navigation, route }) => {
  const { t } = useTranslation('tournaments');
  const { tournamentId } = route.params;
  const [filter, setFilter] = useState('entered');
  const [search, setSearch] = useState('');
  const tournament = useGetTournamentQuery({ tournamentId }).currentData;
  const entriesQuery = useListRegistrationsInfiniteQuery({ tournamentId, filter, search });
  const [exportCsv, isExporting] = useCsvExport(
    api.endpoints.exportTournamentEntries,
    'start-list.csv',
  );

  const canAddEntry = tournament && isActive(tournament);
  const openLateEntry = () => navigation.navigate('LateEntry', { tournamentId });
  const openEntry = registrationId =>
    navigation.navigate('EntryDetail', { tournamentId, registrationId });
  const stats = tournament && [
    { label: t('entry.statuses.confirmed'), value: tournament.confirmedCount, color: 'accentText' },
    { label: t('fields.capacity'), value: tournament.capacity },
    { label: t('entries.filters.waitlist'), value: tournament.waitlistCount },
  ];

  return (
    <Screen
      title={t('entries.title')}
      subtitle={tournament?.name}
      actions={
        <>
          <IconButton
            icon="export-variant"
            label={t('actions.exportCsv')}
            disabled={isExporting}
            onPress={() => exportCsv({ tournamentId })}
          />
          {canAddEntry && (
            <IconButton
              variant="primary"
              icon="plus"
              label={t('lateEntry.title')}
              onPress={openLateEntry}
            />
          )}
        </>
      }
    >
      <Gutter>
        <SearchInput placeholder={t('entries.search')} onSearch={setSearch} />
      </Gutter>
      <ChipBar
        options={FILTERS.map(value => ({ value, label: t(`entries.filters.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
      <QueryList
        query={entriesQuery}
        header={
          stats &&
          !search && (
            <Card>
              <StatStrip stats={stats} />
            </Card>
          )
        }
        renderItem={({ item }) => <EntryRow entry={item} onPress={() => openEntry(item.id)} />}
        emptyState={
          <EmptyState
            icon="account-group"
            title={search ? t('states.noMatches') : t(`entries.empty.${filter}`)}
            actionLabel={t('lateEntry.title')}
            onAction={canAddEntry && filter === 'entered' ? openLateEntry : undefined}
          />
        }
      />
    </Screen>
  );
};

export default EntryListScreen;
