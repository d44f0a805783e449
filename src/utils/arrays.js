export const toggleItem = (items, item) =>
  items.includes(item) ? items.filter(other => other !== item) : [...items, item];

export const sumValues = values => values.reduce((total, value) => total + value, 0);
