import { MODE_NAMES, type AccessOption, type Mode, type TravelOptions } from '@alight/core';

import { LIFT_ICON, STEP_FREE_ICON } from '../../../components/accessIcons';
import { MODE_ICONS } from '../../../components/ModeIcon';
import {
  Chip,
  RowGroup,
  Section,
  SegmentedControl,
  SwitchRow,
  WrapRow,
  type IconName,
} from '../../../ui';
import { BoardingLimitsRow } from './BoardingLimitsRow';

interface AccessRow {
  option: AccessOption;
  /** The option that switching this one on switches off. */
  replacedOption?: AccessOption;
  title: string;
  subtitle?: string;
  icon: IconName;
}

const ACCESS_ROWS: AccessRow[] = [
  {
    option: 'stepFreeVehicle',
    replacedOption: 'stepFreePlatform',
    title: 'Step-free to vehicle',
    subtitle: 'From the street onto the train or bus',
    icon: STEP_FREE_ICON,
  },
  {
    option: 'stepFreePlatform',
    replacedOption: 'stepFreeVehicle',
    title: 'Step-free to platform',
    subtitle: 'There may be a step to board',
    icon: LIFT_ICON,
  },
  { option: 'noStairs', title: 'Avoid stairs', icon: 'stairs' },
  { option: 'noEscalators', title: 'Avoid escalators', icon: 'escalator' },
];

const MODES_BY_POPULARITY: Mode[] = [
  'tube',
  'bus',
  'overground',
  'elizabeth-line',
  'dlr',
  'tram',
  'national-rail',
  'cable-car',
  'cycle',
  'walking',
];

const WALKING_PACES = [
  { value: 'slow', label: 'Slow' },
  { value: 'average', label: 'Average' },
  { value: 'fast', label: 'Fast' },
] as const;

interface TravelOptionsFormProps {
  options: TravelOptions;
  onChange: (options: TravelOptions) => void;
}

export function TravelOptionsForm({ options, onChange }: TravelOptionsFormProps) {
  const hasBoardingNeed =
    options.access.includes('stepFreeVehicle') ||
    (options.maxGapMm ?? options.maxStepMm) !== undefined;
  const changeOptions = (changes: Partial<TravelOptions>) => onChange({ ...options, ...changes });

  function setAccessOption({ option, replacedOption }: AccessRow, isOn: boolean) {
    const others = options.access.filter((other) => other !== option && other !== replacedOption);
    changeOptions({ access: isOn ? [...others, option] : others });
  }

  function toggleMode(mode: Mode) {
    const others = options.modes.filter((other) => other !== mode);
    changeOptions({ modes: options.modes.includes(mode) ? others : [...others, mode] });
  }

  return (
    <>
      <Section title="Access">
        <RowGroup>
          {ACCESS_ROWS.map((row) => (
            <SwitchRow
              key={row.option}
              title={row.title}
              subtitle={row.subtitle}
              icon={row.icon}
              value={options.access.includes(row.option)}
              onValueChange={(isOn) => setAccessOption(row, isOn)}
            />
          ))}
          <BoardingLimitsRow
            limits={options}
            isRampAllowed={!options.avoidStaffRamp}
            onChange={changeOptions}
          />
          <SwitchRow
            icon="slope-uphill"
            title="No staff ramp"
            subtitle={
              hasBoardingNeed
                ? 'Get on and off without help'
                : 'Applies once you choose step-free to vehicle, or a largest gap or step'
            }
            value={options.avoidStaffRamp}
            onValueChange={(avoidStaffRamp) => changeOptions({ avoidStaffRamp })}
          />
        </RowGroup>
      </Section>
      <Section title="Travel by">
        <WrapRow>
          {MODES_BY_POPULARITY.map((mode) => (
            <Chip
              key={mode}
              role="checkbox"
              icon={MODE_ICONS[mode]}
              label={MODE_NAMES[mode]}
              isSelected={options.modes.includes(mode)}
              onPress={() => toggleMode(mode)}
            />
          ))}
        </WrapRow>
      </Section>
      <Section title="Walking pace">
        <SegmentedControl
          role="radio"
          accessibilityLabel="Walking pace"
          options={WALKING_PACES}
          value={options.walkingPace}
          onChange={(walkingPace) => changeOptions({ walkingPace })}
        />
      </Section>
    </>
  );
}
