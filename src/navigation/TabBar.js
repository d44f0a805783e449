import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable } from '../components';
import { radius, spacing, useStyles } from '../theme';

const TabBar = ({ state, descriptors, navigation, insets }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'accentText' : 'textMuted';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name)}
            style={styles.tab}
          >
            <Icon name={descriptors[route.key].options.iconName} size={24} color={color} />
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]} />
            <Text
              variant="micro"
              weight={isSelected ? 'semibold' : 'medium'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {t(`tabs.${route.name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      borderTopWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    tab: { flexGrow: 1, alignItems: 'center', gap: 2, minWidth: '19%', paddingTop: spacing.sm },
    indicator: { width: 18, height: 3, borderRadius: radius.pill },
    selectedIndicator: { backgroundColor: colors.accent },
  });

export default TabBar;
