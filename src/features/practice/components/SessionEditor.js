import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import {
  BottomBar,
  Gutter,
  IconButton,
  ListGroup,
  ListRow,
  Screen,
  UnderlineTabs,
  useIsShortScreen,
} from '../../../components';
import useKeepAwake from '../../../services/useKeepAwake';
import { spacing } from '../../../theme';
import { formatDay } from '../../../utils/dates';
import { formatScore } from '../../disciplines/scores';
import SyncBanner from '../../sync/components/SyncBanner';
import { MAX_SERIES_COUNT, SHOTS_PER_SERIES } from '../entries';
import { sumSession } from '../statistics';
import { getInitialViewRadius } from '../targetViewport';
import useBackToPracticeList from '../useBackToPracticeList';
import useFinishAction from '../useFinishAction';
import useSessionEditor from '../useSessionEditor';
import EntryActions from './EntryActions';
import Scorecard from './Scorecard';
import SeriesEntry from './SeriesEntry';
import ShotEntry from './ShotEntry';
import TargetEntry from './TargetEntry';

const SessionEditor = ({ storedSession, discipline }) => {
  const { t } = useTranslation('practice');
  const navigation = useNavigation();
  const editor = useSessionEditor(storedSession, discipline);
  const { session, slot } = editor;
  const finishAction = useFinishAction(session);
  const { targetFace } = discipline;
  const [viewRadiusMm, setViewRadiusMm] = useState(targetFace && getInitialViewRadius(targetFace));
  const isCompact = useIsShortScreen();
  useBackToPracticeList(session.status === 'ongoing');
  useKeepAwake();

  const { total, shotCount } = sumSession(session);
  const mode = slot && editor.mode;
  // The key clears the typed or placed value whenever the slot or its content changes.
  const entryKey = slot && `${slot.seriesIndex}:${slot.shotIndex}:${shotCount}`;
  // The header's tick must not be mistaken for saving a correction.
  const canFinish = session.series.length > 0 && !editor.isCorrecting;
  const editDetails = () => navigation.navigate('EditPractice', { sessionId: session.id });
  const addSeries = () => editor.applyChange({ ...session, seriesCount: session.seriesCount + 1 });

  // A short screen has no room for the totals above the keypad, so its header shows them.
  const titles = isCompact
    ? {
        title: formatScore(total, discipline),
        subtitle: t('list.progress', {
          entered: shotCount,
          planned: session.seriesCount * SHOTS_PER_SERIES,
        }),
      }
    : { title: t(`disciplines.${session.discipline}`), subtitle: formatDay(session.date) };

  return (
    <Screen
      {...titles}
      actions={
        <>
          <IconButton icon="note-edit-outline" label={t('edit.open')} onPress={editDetails} />
          <IconButton {...finishAction} disabled={!canFinish} />
        </>
      }
    >
      <ScrollView
        style={mode === 'target' && styles.aboveTarget}
        contentContainerStyle={styles.content}
      >
        {slot && (
          <UnderlineTabs
            options={editor.modes.map(value => ({ value, label: t(`modes.${value}`) }))}
            value={mode}
            onChange={editor.selectMode}
          />
        )}
        <Gutter>
          <Scorecard editor={editor} discipline={discipline} isCompact={isCompact} />
          <SyncBanner offlineKey="practice:sync.offline" />
          {!slot && (
            <ListGroup>
              <ListRow
                icon="check-all"
                tone="success"
                title={t('entry.complete')}
                subtitle={t('entry.completeHint')}
              />
              {session.seriesCount < MAX_SERIES_COUNT && (
                <ListRow icon="plus" title={t('entry.addSeries')} onPress={addSeries} />
              )}
              <ListRow
                icon="note-text-outline"
                title={t('notes')}
                subtitle={session.notes}
                onPress={editDetails}
              />
            </ListGroup>
          )}
        </Gutter>
      </ScrollView>
      {mode === 'series' && <SeriesEntry key={entryKey} editor={editor} discipline={discipline} />}
      {mode === 'shots' && <ShotEntry key={entryKey} editor={editor} discipline={discipline} />}
      {mode === 'target' && (
        <TargetEntry
          key={entryKey}
          editor={editor}
          discipline={discipline}
          viewRadiusMm={viewRadiusMm}
          setViewRadiusMm={setViewRadiusMm}
        />
      )}
      {!slot && (
        <BottomBar>
          <EntryActions editor={editor} {...finishAction} />
        </BottomBar>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  aboveTarget: { flexGrow: 0 },
  content: { paddingBottom: spacing.sm },
});

export default SessionEditor;
