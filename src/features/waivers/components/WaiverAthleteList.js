import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useListWaiverAthletesInfiniteQuery } from '../../../api';
import { Avatar, EmptyState, Gutter, QueryList, SearchInput } from '../../../components';
import { getPersonName } from '../../../utils/people';
import WaiverRow from './WaiverRow';

const WaiverAthleteList = ({ templateId, isSigned }) => {
  const { t } = useTranslation('waivers');
  const [search, setSearch] = useState('');
  const athletesQuery = useListWaiverAthletesInfiniteQuery({ templateId, isSigned, search });
  const emptyTitle = isSigned ? t('templates.nobodySigned') : t('templates.everybodySigned');

  return (
    <>
      <Gutter>
        <SearchInput onSearch={setSearch} />
      </Gutter>
      <QueryList
        query={athletesQuery}
        keyExtractor={({ athlete }) => athlete.id}
        renderItem={({ item: { athlete, waiver } }) => (
          <WaiverRow
            isAtDesk
            waiver={waiver}
            leading={<Avatar person={athlete} />}
            title={getPersonName(athlete)}
          />
        )}
        emptyState={
          <EmptyState
            icon={search ? 'magnify' : 'file-sign'}
            title={search ? t('states.noMatches') : emptyTitle}
          />
        }
      />
    </>
  );
};

export default WaiverAthleteList;
