import { useTranslation } from 'react-i18next';
import { useListDisciplinesQuery } from '../../api';

const NO_DISCIPLINES = [];

/** Fetched once per launch by `SessionEffects`, and read from the response cache offline. */
export const useDisciplines = () =>
  useListDisciplinesQuery(undefined, { refetchOnMountOrArgChange: false }).data ?? NO_DISCIPLINES;

/** @returns {import('../../api/generated/types').Discipline | undefined} */
export const useDiscipline = key => useDisciplines().find(discipline => discipline.key === key);

export const useDisciplineOptions = () => {
  const { t } = useTranslation();
  return useDisciplines().map(({ key }) => ({ value: key, label: t(`disciplines.${key}`) }));
};
