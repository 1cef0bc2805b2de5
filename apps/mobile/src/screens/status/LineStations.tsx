import type { Line } from '@alight/core';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { findStation, listStations } from '../../data/stations';
import { ListRow, Pill, RowGroup, RowGroupHeader, Section } from '../../ui';
import { listLineBranches } from './lineBranches';
import { LineStrip } from './LineStrip';
import type { PillContent } from './stationPills';

interface LineStationsProps {
  line: Line;
  findPill: (stationId: string) => PillContent | undefined;
}

export function LineStations(props: LineStationsProps) {
  return props.line.mode === 'national-rail' ? (
    <OperatorStations {...props} />
  ) : (
    <LineBranches {...props} />
  );
}

function LineBranches({ line, findPill }: LineStationsProps) {
  const branches = useMemo(() => listLineBranches(line.id), [line.id]);
  return (
    <Section title="All stations">
      {branches.map((stationIds) => (
        <RowGroup key={stationIds.join()}>
          <RowGroupHeader title={formatBranchName(stationIds)} />
          <LineStrip
            line={line}
            stationIds={stationIds}
            statuses={line.statuses}
            findPill={findPill}
          />
        </RowGroup>
      ))}
    </Section>
  );
}

/** The map does not draw National Rail, so an operator's stations have no order but A to Z. */
function OperatorStations({ line, findPill }: LineStationsProps) {
  const navigation = useNavigation();
  const stations = listStations().filter(({ lineIds }) => lineIds.includes(line.id));
  return (
    <Section title="Stations in and around London">
      <RowGroup>
        {stations.map(({ id, name }) => {
          const pill = findPill(id);
          return (
            <ListRow
              key={id}
              title={name}
              trailing={pill && <Pill {...pill} />}
              accessibilityLabel={pill ? `${name}, ${pill.label}` : name}
              onPress={() => navigation.navigate('Station', { stationId: id })}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}

function formatBranchName(stationIds: string[]): string {
  const names = stationIds.map((stationId) => findStation(stationId)?.name);
  return `${names[0]} to ${names.at(-1)}`;
}
