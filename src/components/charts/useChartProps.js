import { fonts, typography, useTheme } from '../../theme';

/** The chart library's props that every chart shares, from `data: [{label, value}]`. */
const useChartProps = data => {
  const { colors } = useTheme();
  return {
    // Labels can repeat, and the library would draw equal x values at one position.
    data: data.map(({ value }, index) => ({ position: String(index), value })),
    xKey: 'position',
    formatXLabel: position => data[Number(position)].label ?? '',
    series: [{ yKey: 'value', label: '', color: colors.accent, strokeWidth: 2.5 }],
    theme: {
      background: colors.transparent,
      plotBackground: colors.transparent,
      grid: colors.border,
      axis: colors.border,
      text: colors.text,
      mutedText: colors.textMuted,
      typography: { fontFamily: fonts.regular, axisLabelSize: typography.micro.fontSize },
    },
  };
};

export default useChartProps;
