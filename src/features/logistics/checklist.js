export const CATEGORIES = ['permit', 'venue', 'equipment', 'security'];
export const STATUSES = ['todo', 'doing', 'done'];

export const countDoneItems = items => items.filter(item => item.status === 'done').length;

/** Lists `{id: category, items}` for each category that has items. */
export const groupItemsByCategory = items =>
  CATEGORIES.map(id => ({ id, items: items.filter(item => item.category === id) })).filter(
    group => group.items.length > 0,
  );
