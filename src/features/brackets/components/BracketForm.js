import { useState } from 'react';
import { useController, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  OptionSheet,
  Screen,
  SectionHeader,
  SubmitButton,
  SwitchField,
  Text,
  TextField,
  useDiscardGuard,
  VirtualList,
} from '../../../components';
import { getPersonName } from '../../../utils/people';
import { countSeries } from '../../results/standings';
import useScoreFormatter from '../../results/useScoreFormatter';
import { assignSeeds, listCandidates, moveItem } from '../seeds';
import useBracketForm from '../useBracketForm';
import SeedRow from './SeedRow';

const orderCandidates = (candidates, userIds) => {
  const candidatesById = new Map(candidates.map(candidate => [candidate.userId, candidate]));
  return userIds ? userIds.flatMap(userId => candidatesById.get(userId) ?? []) : candidates;
};

/** @param {{rows: import('../../../api/generated/types').StandingRow[]}} props */
const BracketForm = ({ tournament, rows }) => {
  const { t } = useTranslation('brackets');
  const formatScore = useScoreFormatter(tournament.discipline);
  const rankedCandidates = listCandidates(rows);
  const form = useBracketForm(tournament.id, rankedCandidates.length);
  const { control } = form;
  const { field: orderField } = useController({ control, name: 'seedUserIds' });
  const { qualifierCount, isPerDivision } = useWatch({ control });
  const { isDirty, isSubmitting } = useFormState({ control });
  useDiscardGuard(isDirty && !isSubmitting);
  const [movedIndex, setMovedIndex] = useState(null);

  const candidates = assignSeeds(orderCandidates(rankedCandidates, orderField.value), {
    qualifierCount: Number(qualifierCount),
    isPerDivision,
  });
  const userIds = candidates.map(candidate => candidate.userId);
  const hasScores = rows.some(row => row.total !== null);
  const incompleteRows = rows.filter(
    row => !row.status && countSeries(row) < tournament.seriesCount,
  );

  const header = (
    <>
      {hasScores && incompleteRows.length > 0 && (
        <Banner tone="warning" message={t('form.incomplete', { count: incompleteRows.length })} />
      )}
      <TextField
        control={control}
        name="qualifierCount"
        label={t(isPerDivision ? 'form.qualifiersPerDivision' : 'form.qualifiers')}
        hint={t('form.qualifiersHint')}
        inputMode="numeric"
        selectTextOnFocus
      />
      {tournament.divisions.length > 0 && (
        <SwitchField control={control} name="isPerDivision" label={t('form.perDivision')} />
      )}
      <SwitchField control={control} name="hasBronzeMatch" label={t('rounds.bronze')} />
      <SectionHeader
        title={t('form.seeds')}
        actionLabel={t('form.resetOrder')}
        onAction={orderField.value ? () => orderField.onChange(null) : undefined}
      />
      <Text variant="caption" color="textMuted">
        {t(hasScores ? 'form.seededByRank' : 'form.seededByStartNumber')}
      </Text>
    </>
  );

  return (
    <Screen
      title={t('generate')}
      subtitle={tournament.name}
      footer={<SubmitButton form={form} label={t('generate')} />}
    >
      <VirtualList
        items={candidates}
        keyExtractor={candidate => candidate.userId}
        header={header}
        renderItem={({ item, index }) => (
          <SeedRow
            candidate={item}
            formatScore={formatScore}
            onPress={() => setMovedIndex(index)}
          />
        )}
      />
      {candidates[movedIndex] && (
        <OptionSheet
          title={t('form.move', { name: getPersonName(candidates[movedIndex]) })}
          options={candidates.map((candidate, index) => ({
            value: index,
            label: t('form.position', { number: index + 1, name: getPersonName(candidate) }),
          }))}
          value={movedIndex}
          onChange={index => orderField.onChange(moveItem(userIds, movedIndex, index))}
          onClose={() => setMovedIndex(null)}
        />
      )}
    </Screen>
  );
};

export default BracketForm;
