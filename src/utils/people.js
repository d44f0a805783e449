import i18n from '../i18n';

/** The server sends an empty name for a deleted account. */
export const getPersonName = person => person.name || i18n.t('formerAthlete');

const splitName = name => name.trim().split(/\s+/);

export const getFirstName = name => splitName(name)[0];

export const getInitials = name => {
  const [firstWord, ...otherWords] = splitName(name);
  return [firstWord, ...otherWords.slice(-1)]
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
};
