import { formatArrivalName, formatLondonTime, isRailLine } from '@alight/core';

import { ExactAlarmBanner } from '../../components/ExactAlarmBanner';
import { formatCount } from '../../components/formatCount';
import { LineBar } from '../../components/LineBar';
import type { ScreenProps } from '../../navigation/types';
import { useServices } from '../../services/Services';
import { LEAD_MIN_OPTIONS, type ArrivalAlert } from '../../stores/arrivalAlert';
import {
  cancelArrivalAlert,
  changeLeadMin,
  useArrivalAlertsStore,
} from '../../stores/arrivalAlertsStore';
import {
  Card,
  EmptyState,
  IconButton,
  ListRow,
  RadioRow,
  RowGroup,
  Screen,
  Section,
  Text,
  useToast,
} from '../../ui';
import { ALERT_FAILURE_MESSAGE } from './useToggleAlert';

export function ArrivalAlertsScreen({ navigation }: ScreenProps<'ArrivalAlerts'>) {
  const { push } = useServices();
  const { showToast } = useToast();
  const { leadMin, alerts } = useArrivalAlertsStore();
  const reportFailure = () => showToast({ message: ALERT_FAILURE_MESSAGE });

  function openStop({ lineId, stopId }: ArrivalAlert) {
    if (isRailLine(lineId)) navigation.navigate('Station', { stationId: stopId });
    else navigation.navigate('BusStop', { stopId });
  }

  return (
    <Screen title="Arrival alerts">
      <ExactAlarmBanner />
      <Section title="Your alerts">
        {alerts.length === 0 ? (
          <Card>
            <EmptyState
              isCompact
              icon="bell"
              title="No alerts set"
              message="Tap the bell beside an arrival at any station or bus stop."
            />
          </Card>
        ) : (
          <RowGroup>
            {alerts.map((alert) => (
              <ListRow
                key={alert.id}
                leading={<LineBar lineId={alert.lineId} />}
                title={formatArrivalName(alert)}
                subtitle={`${formatLondonTime(alert.expectedAt)} at ${alert.stopName} · ${alert.leadMin} min before`}
                onPress={() => openStop(alert)}
                action={
                  <IconButton
                    variant="plain"
                    icon="x"
                    accessibilityLabel={`Cancel alert for ${formatArrivalName(alert)}`}
                    onPress={() => void cancelArrivalAlert(push, alert.id).catch(reportFailure)}
                  />
                }
              />
            ))}
          </RowGroup>
        )}
      </Section>
      <Section title="Alert me">
        <RowGroup role="radiogroup" accessibilityLabel="Time before the arrival">
          {LEAD_MIN_OPTIONS.map((option) => (
            <RadioRow
              key={option}
              title={`${formatCount(option, 'minute')} before`}
              isSelected={option === leadMin}
              onPress={() => void changeLeadMin(push, option).catch(reportFailure)}
            />
          ))}
        </RowGroup>
        <Text variant="caption">
          An alert follows the live time while Alight is open. After you leave the app it keeps the
          last time we saw, and needs no signal.
        </Text>
      </Section>
    </Screen>
  );
}
