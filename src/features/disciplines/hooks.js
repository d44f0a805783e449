import { useTranslation } from 'react-i18next';
import { useListDisciplinesQuery } from '../../api';

const NO_DISCIPLINES = [];

/** Fetched once per launch by `SessionEffects`, and read from the response cache offline. */
export const useDisciplines = () =>
  useListDisciplinesQuery(undefined, { refetchOnMountOrArgChange: false }).data ?? NO_DISCIPLINES;

/** @returns {import('../../api/generated/types').Discipline | undefined} */
export const useDiscipline = key => useDisciplines().find(discipline => discipline.key === key);

/** The `{value, label}` of each of `keys`, by default of every discipline. */
export const useDisciplineOptions = keys => {
  const { t } = useTranslation();
  const allKeys = useDisciplines().map(({ key }) => key);
  return (keys ?? allKeys).map(key => ({ value: key, label: t(`disciplines.${key}`) }));
};
