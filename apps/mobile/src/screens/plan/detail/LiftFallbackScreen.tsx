import type { LiftFallback } from '@alight/core';
import { useState } from 'react';

import { LIFT_ICON } from '../../../components/accessIcons';
import type { ScreenProps } from '../../../navigation/types';
import { useStatus } from '../../../queries/useStatus';
import { RadioRow, RowGroup, Screen, Section, Text } from '../../../ui';
import { FallbackRoute, isAnyLiftOut } from './FallbackRoute';

function formatLiftNames({ lifts }: LiftFallback): string {
  return lifts.map((lift) => lift.name).join(' or ');
}

export function LiftFallbackScreen({ route }: ScreenProps<'LiftFallback'>) {
  const { ride, needs } = route.params;
  const { liftFallbacks } = ride;
  const status = useStatus().data;
  const isReportedOut = ({ lifts }: LiftFallback) =>
    isAnyLiftOut(
      lifts.map(({ id }) => id),
      status,
    );
  const [chosenFallback, setChosenFallback] = useState<LiftFallback>();
  const fallback = chosenFallback ?? liftFallbacks.find(isReportedOut) ?? liftFallbacks[0];

  return (
    <Screen
      title={fallback && isReportedOut(fallback) ? 'A lift is out' : 'If a lift is out'}
      subtitle={ride.toName}
    >
      {liftFallbacks.length > 1 && (
        <Section title="Which lift?">
          <RowGroup role="radiogroup">
            {liftFallbacks.map((option, optionIndex) => (
              <RadioRow
                key={optionIndex}
                icon={LIFT_ICON}
                title={formatLiftNames(option)}
                subtitle={isReportedOut(option) ? 'Fault reported' : undefined}
                isSelected={option === fallback}
                onPress={() => setChosenFallback(option)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {fallback && (
        <Section title={`Without ${formatLiftNames(fallback)}`}>
          <FallbackRoute
            fallback={fallback}
            pathKind={ride.changePath ? 'change' : 'exit'}
            needs={needs}
            status={status}
          />
        </Section>
      )}
      <Text variant="caption">
        Stored with your journey, so it opens with no signal. It avoids the lift faults reported
        when you planned.
      </Text>
    </Screen>
  );
}
