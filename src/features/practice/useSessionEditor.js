import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useAction } from '../../components';
import { findNextSlot, findShot, removeEntry, removeLastEntry } from './entries';
import { selectPreferences, updatePreferences } from './practiceSlice';
import { saveSession } from './sessionSync';
import { hasPosition } from './shotScoring';

const getEntryMode = shot => {
  if (!shot) {
    return 'series';
  }
  return hasPosition(shot) ? 'target' : 'shots';
};

/** The state of score entry. Every change is shown at once, saved, and can be undone. */
const useSessionEditor = (storedSession, discipline) => {
  const dispatch = useDispatch();
  const preferredMode = useSelector(selectPreferences).entryMode;
  const [unsavedSession, setUnsavedSession] = useState(null);
  const [undoStack, setUndoStack] = useState([]);
  // The `{slot, mode}` of an entry that is being corrected.
  const [selection, setSelection] = useState(null);

  const session = unsavedSession ?? storedSession;
  const isOngoing = session.status === 'ongoing';
  const modes = discipline.targetFace ? ['series', 'shots', 'target'] : ['series', 'shots'];

  const [storeSession] = useAction(async nextSession => {
    setUnsavedSession(nextSession);
    setSelection(null);
    await dispatch(saveSession(nextSession));
    setUnsavedSession(current => (current === nextSession ? null : current));
  });

  const applyChange = nextSession => {
    setUndoStack([...undoStack, { series: session.series, seriesCount: session.seriesCount }]);
    storeSession(nextSession);
  };

  // The stack is empty after a restart, when the last change was most likely the last entry.
  const undoChange = () => {
    const previousScores = undoStack.at(-1);
    setUndoStack(undoStack.slice(0, -1));
    storeSession(previousScores ? { ...session, ...previousScores } : removeLastEntry(session));
  };

  const selectSlot = slot =>
    setSelection(slot && { slot, mode: getEntryMode(findShot(session, slot)) });

  const selectMode = entryMode => {
    setSelection(null);
    dispatch(updatePreferences({ entryMode }));
  };

  const mode = selection?.mode ?? preferredMode;
  return {
    session,
    modes,
    mode: modes.includes(mode) ? mode : 'shots',
    slot: selection?.slot ?? findNextSlot(session),
    isCorrecting: selection !== null,
    canUndo: undoStack.length > 0 || (isOngoing && session.series.length > 0),
    // A finished session must keep at least one score.
    canRemove:
      selection !== null && (isOngoing || removeEntry(session, selection.slot).series.length > 0),
    applyChange,
    undoChange,
    selectSlot,
    selectMode,
  };
};

export default useSessionEditor;
