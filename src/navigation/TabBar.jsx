import { StyleSheet, View } from 'react-native';
import { FloatingBar } from '../components/layout/FloatingBar';
import { useTabBarLayout } from '../components/layout/useTabBarLayout';
import { Fade } from '../components/ui/Fade';
import { Icon } from '../components/ui/Icon';
import { getTabRoleProps } from '../components/ui/tabRoleProps';
import { Text } from '../components/ui/Text';
import { Touchable } from '../components/ui/Touchable';
import { BAR_MARGIN, TAB_BAR_HEIGHT } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { BAR_MAX_FONT_SCALE } from '../theme/typography';
import { AddButton } from './AddButton';

function Tab({ label, icon, isSelected, ...touchableProps }) {
  const color = isSelected ? 'accent' : 'textSecondary';
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      style={styles.tab}
      {...touchableProps}
    >
      <Icon icon={icon} size={22} color={color} />
      <Text
        variant="tag"
        color={color}
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function TabBar({ state, descriptors, navigation }) {
  const { colors } = useTheme();
  const { bottomOffset } = useTabBarLayout();

  function selectTab(route) {
    const event = navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (!event.defaultPrevented) {
      navigation.navigate(route.name);
    }
  }

  return (
    <View style={[styles.container, { paddingBottom: bottomOffset }]}>
      <Fade color={colors.background} opacities={[0, 0.9, 1, 1]} />
      <FloatingBar role="tablist" style={styles.bar}>
        {state.routes.map((route, index) => (
          <Tab
            key={route.key}
            {...getTabRoleProps(index, state.routes.length)}
            label={route.name}
            icon={descriptors[route.key].options.icon}
            isSelected={index === state.index}
            onPress={() => selectTab(route)}
          />
        ))}
      </FloatingBar>
      <AddButton />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    bottom: 0,
    flexDirection: 'row',
    gap: 10,
    left: 0,
    padding: BAR_MARGIN,
    pointerEvents: 'box-none',
    position: 'absolute',
    right: 0,
  },
  bar: { flex: 1, height: TAB_BAR_HEIGHT, paddingHorizontal: 6 },
  tab: {
    alignItems: 'center',
    alignSelf: 'stretch',
    flex: 1,
    gap: 2,
    justifyContent: 'center',
  },
});
