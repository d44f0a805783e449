const TRAILING_NUMBER = /^(.*?)(\d{1,6})$/;

/** "Lane 3" and 2 give "Lane 3" and "Lane 4". A name without a number is numbered from 1. */
export const listLaneNames = (firstName, count) => {
  if (count === 1) {
    return [firstName];
  }
  const [, prefix, digits] = TRAILING_NUMBER.exec(firstName) ?? [null, `${firstName} `, '1'];
  return Array.from(
    { length: count },
    (_, index) => prefix + String(Number(digits) + index).padStart(digits.length, '0'),
  );
};

/** The name that follows the last numbered one of `lanes`, if there is one. */
export const suggestLaneName = lanes => {
  const lastLane = lanes.findLast(lane => TRAILING_NUMBER.test(lane.name));
  return lastLane && listLaneNames(lastLane.name, 2)[1];
};
