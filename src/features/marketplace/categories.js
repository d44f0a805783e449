import i18n from '../../i18n';

const CATEGORIES = ['clothing', 'targets', 'protection', 'bags', 'training_aids', 'merchandise'];

export const listCategoryOptions = () =>
  CATEGORIES.map(value => ({ value, label: i18n.t(`marketplace:categories.${value}`) }));
