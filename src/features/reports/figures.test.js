import { describeTrend } from './figures';

test.each([
  [1.26, '+1.3', 'trending-up'],
  [-0.4, '−0.4', 'trending-down'],
  [-0.04, '0.0', 'trending-neutral'],
])('a trend of %d shows as %s', (trend, text, icon) => {
  expect(describeTrend(trend)).toMatchObject({ text, icon });
});
