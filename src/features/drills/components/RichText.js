import RenderHtml from '@native-html/render';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useServices } from '../../../services/ServicesContext';
import { fonts, spacing, typography, useStyles } from '../../../theme';
import openVideoLink from '../../../utils/openVideoLink';

const FONT_FAMILIES = Object.values(fonts);

/** Shows a drill's HTML. */
const RichText = ({ html }) => {
  const { browser, crashReporter } = useServices();
  const { width } = useWindowDimensions();
  const { baseStyle, tagsStyles } = useStyles(createStyles);
  const source = useMemo(() => ({ html }), [html]);
  const renderersProps = useMemo(
    () => ({
      a: { onPress: (_, url) => openVideoLink(url, browser).catch(crashReporter.captureError) },
    }),
    [browser, crashReporter],
  );

  return (
    <RenderHtml
      source={source}
      contentWidth={width}
      systemFonts={FONT_FAMILIES}
      baseStyle={baseStyle}
      tagsStyles={tagsStyles}
      renderersProps={renderersProps}
    />
  );
};

// Each weight of Outfit is its own family. iOS cannot slant it, so emphasis also has a colour.
const createStyles = ({ colors }) => {
  const block = { marginTop: 0, marginBottom: spacing.md };
  return {
    baseStyle: {
      ...typography.body,
      lineHeight: 24,
      color: colors.text,
      marginBottom: -spacing.md,
    },
    tagsStyles: {
      p: block,
      ul: { ...block, paddingLeft: spacing.xl },
      ol: { ...block, paddingLeft: spacing.xl },
      li: { paddingLeft: spacing.xs, marginBottom: spacing.xs },
      h2: {
        ...typography.heading,
        fontWeight: 'normal',
        marginTop: spacing.xs,
        marginBottom: spacing.sm,
      },
      strong: { fontFamily: fonts.bold, fontWeight: 'normal' },
      em: { fontStyle: 'italic', color: colors.accentText },
      a: { color: colors.info, textDecorationColor: colors.info },
    },
  };
};

export default RichText;
