/** Whether `search` is the athlete's start number, or part of their name or home club. */
export const matchesSearch = ({ name, homeClub = '', startNumber }, search) =>
  String(startNumber) === search ||
  [name, homeClub].some(text => text.toLowerCase().includes(search.toLowerCase()));
