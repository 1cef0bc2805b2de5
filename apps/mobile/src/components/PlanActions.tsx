import type { Endpoint } from '../stores/journeyEndpoint';
import { Button, ButtonRow } from '../ui';
import { useOpenPlan } from './useOpenPlan';

export function PlanActions({ location: { id, name } }: { location: Endpoint }) {
  const openPlan = useOpenPlan();
  return (
    <ButtonRow>
      <Button
        variant="secondary"
        label="Plan from here"
        onPress={() => openPlan({ from: { id, name } })}
      />
      <Button label="Plan to here" onPress={() => openPlan({ to: { id, name } })} />
    </ButtonRow>
  );
}
