import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import Typography from '../components/Typography';
import { useColors } from '../theme/colors';
import { elevation } from '../theme/elevation';
import { useBottomInset } from '../theme/layout';

const SLIDE_DURATION_MS = 160;
const ICON_SIZE = 20;
const MAX_LABEL_SCALE = 1.2;

const styles = StyleSheet.create({ indicator: { position: 'absolute', top: 0, bottom: 0 } });

export default function CapsuleTabBar({ state, descriptors, navigation }: BottomTabBarProps) {
  const colors = useColors();
  const bottom = useBottomInset();
  const widthPercent = 100 / state.routes.length;
  const leftPercent = widthPercent * state.index;
  const indicatorPosition = useAnimatedStyle(() => ({
    width: `${widthPercent}%`,
    left: withTiming(`${leftPercent}%`, { duration: SLIDE_DURATION_MS }),
  }));

  return (
    <View
      className="absolute inset-x-3 rounded-full border border-rule bg-card p-1"
      style={[elevation.high, { bottom }]}
    >
      <View role="tablist" className="flex-row">
        <Animated.View style={[styles.indicator, indicatorPosition]}>
          <View className="flex-1 rounded-full bg-accent" />
        </Animated.View>
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'on-accent' : 'muted';
          return (
            <Pressable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate(route.name)}
              className="min-h-[52px] flex-1 items-center justify-center gap-0.5 active:opacity-70"
            >
              {descriptors[route.key]?.options.tabBarIcon?.({
                focused: isSelected,
                color: colors[color],
                size: ICON_SIZE,
              })}
              <Typography
                variant="caption"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
              >
                {route.name}
              </Typography>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
