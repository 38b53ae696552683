import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';
import { kitStrings } from '../../../strings/kit';
import { Icon, type IconName } from '../base/Icon';
import { Tap } from '../base/Tap';
import { Text } from '../base/Text';
import { Dot } from '../controls/IconButton';

export interface TabItem<K extends string = string> {
  key: K;
  label: string;
  icon: IconName;
  activeIcon: IconName;
  dot?: boolean;
}

interface TabBarProps<K extends string> {
  tabs: readonly TabItem<K>[];
  active: K;
  onSelect: (key: K) => void;
}

export function TabBar<K extends string>({ tabs, active, onSelect }: TabBarProps<K>): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Bar role="tablist" style={{ paddingBottom: insets.bottom }}>
      {tabs.map(({ key, label, icon, activeIcon, dot }) => {
        const selected = key === active;
        const tone = selected ? 'blue' : 'muted';
        return (
          <Tab
            key={key}
            role="tab"
            aria-label={dot ? kitStrings.hasNews(label) : label}
            aria-selected={selected}
            haptic="select"
            onPress={() => onSelect(key)}
          >
            <Capsule $selected={selected}>
              <Icon name={selected ? activeIcon : icon} size={22} tone={tone} />
              {dot && <TabDot />}
            </Capsule>
            <Text
              variant="caption"
              weight={selected ? 'bold' : 'semibold'}
              tone={tone}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {label}
            </Text>
          </Tab>
        );
      })}
    </Bar>
  );
}

const Bar = styled(View)`
  flex-direction: row;
  border-top-width: 1px;
  border-color: ${({ theme }) => theme.colors.border};
  background-color: ${({ theme }) => theme.colors.card};
`;

const Tab = styled(Tap)`
  flex: 1;
  align-items: center;
  min-height: 60px;
  padding-block: 4px;
`;

const Capsule = styled(View)<{ $selected: boolean }>`
  width: 56px;
  height: 32px;
  border-radius: 16px;
  align-items: center;
  justify-content: center;
  background-color: ${({ theme, $selected }) => ($selected ? theme.hues.blue.tint : theme.colors.card)};
`;

const TabDot = styled(Dot)`
  inset-inline-end: 10px;
`;
