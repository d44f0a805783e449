export const PARTICIPANT_ROLES = ['organizer', 'coach', 'athlete', 'seller'];
