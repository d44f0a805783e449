/**
 * The writes that work offline. `kind` and the endpoint's arguments are stored on the phone, so a
 * change to either needs a conversion in `loadSyncQueue`.
 */
export const SYNC_OPERATIONS = {
  score: { endpointName: 'saveScore', icon: 'bullseye-arrow' },
  matchResult: { endpointName: 'saveMatchResult', icon: 'tournament' },
  practiceSession: { endpointName: 'savePracticeSession', icon: 'bullseye' },
  practiceSessionDeletion: { endpointName: 'deletePracticeSession', icon: 'delete-outline' },
  attendance: { endpointName: 'saveAttendance', icon: 'clipboard-check-outline' },
};
