/** Joins the parts that are present, as in "Lane 7 · Women · Bib 114". */
export const joinDetails = (...parts) => parts.filter(Boolean).join(' · ');
