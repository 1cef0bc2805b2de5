import type { Endpoint } from '../stores/journeyEndpoint';
import { Button, EqualWidthRow } from '../ui';
import { useOpenPlan } from './useOpenPlan';

export function PlanActions({ location: { id, name } }: { location: Endpoint }) {
  const openPlan = useOpenPlan();
  return (
    <EqualWidthRow>
      <Button
        variant="secondary"
        label="Plan from here"
        onPress={() => openPlan({ from: { id, name } })}
      />
      <Button label="Plan to here" onPress={() => openPlan({ to: { id, name } })} />
    </EqualWidthRow>
  );
}
