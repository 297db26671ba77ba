import { StyleSheet, View } from 'react-native';
import type { Option } from './dialogs/OptionDialog';
import { Text } from './Text';
import { SPACING, useAppTheme } from './theme';
import { Touchable } from './Touchable';

interface TabStripProps<Value> {
  tabs: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function TabStrip<Value extends string>({ tabs, value, onChange }: TabStripProps<Value>) {
  const { colors } = useAppTheme();
  return (
    <View role="tablist" style={[styles.strip, { borderColor: colors.outlineVariant }]}>
      {tabs.map((tab) => {
        const isSelected = tab.value === value;
        return (
          <Touchable
            key={tab.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(tab.value)}
            style={[styles.tab, { borderColor: isSelected ? colors.primary : 'transparent' }]}
          >
            <Text variant="titleSmall" tone={isSelected ? 'primary' : 'muted'}>
              {tab.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', borderBottomWidth: 1 },
  tab: { flexGrow: 1, alignItems: 'center', paddingHorizontal: SPACING.sm, borderBottomWidth: 3 },
});
