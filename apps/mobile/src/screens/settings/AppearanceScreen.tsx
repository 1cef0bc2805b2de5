import { setAppearance, setTextScale, useAppearanceStore } from '../../stores/appearanceStore';
import { RadioRow, RowGroup, Screen, Section, SegmentedControl, Text } from '../../ui';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'Automatic' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

const TEXT_SCALE_OPTIONS = [
  { value: 1, label: 'Same as your phone' },
  { value: 1.2, label: 'Larger' },
  { value: 1.5, label: 'Much larger' },
  { value: 2, label: 'Twice the size' },
];

export function AppearanceScreen() {
  const { appearance, textScale } = useAppearanceStore();

  return (
    <Screen title="Appearance">
      <Section title="Theme">
        <SegmentedControl
          role="radio"
          accessibilityLabel="Theme"
          options={APPEARANCE_OPTIONS}
          value={appearance}
          onChange={setAppearance}
        />
        <Text variant="caption">{"Automatic follows your phone's light or dark mode."}</Text>
      </Section>
      <Section title="Text size">
        <RowGroup role="radiogroup" accessibilityLabel="Text size">
          {TEXT_SCALE_OPTIONS.map(({ value, label }) => (
            <RadioRow
              key={value}
              title={label}
              isSelected={value === textScale}
              onPress={() => setTextScale(value)}
            />
          ))}
        </RowGroup>
        <Text variant="caption">This changes text in Alight only.</Text>
      </Section>
    </Screen>
  );
}
