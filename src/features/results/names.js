export const getLastName = name => name.trim().split(/\s+/).at(-1);

/** "M. Lindqvist" */
export const abbreviateName = name => {
  const [firstWord, ...otherWords] = name.trim().split(/\s+/);
  return otherWords.length > 0 ? [`${Array.from(firstWord)[0]}.`, ...otherWords].join(' ') : name;
};
