/** How each sizing method reaches its figures. */
import { formatNumber, formatRange } from '@drying/domain/formatting';
import { DEHUMIDIFIER_TECHNOLOGY_LABELS } from '@drying/domain/labels';
import { calculateQuickEstimate, calculateWorksheet, hasWetAreas } from '@drying/domain/sizing';
import { DEHUMIDIFIER_TECHNOLOGIES } from '@drying/domain/vocabulary';
import type { Row } from '@drying/protocol/tables';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ListGroup, ListRow } from '../../ui/list';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';

interface TermRowProps {
  label: string;
  arithmetic: string;
  result: string;
}

function TermRow({ label, arithmetic, result }: TermRowProps): ReactElement {
  return (
    <ListRow
      title={label}
      subtitle={arithmetic}
      trailing={<Text variant="heading">{result}</Text>}
    />
  );
}

interface ArithmeticProps {
  rooms: Row<'rooms'>[];
  lossClass: number;
}

export function QuickArithmetic({ rooms, lossClass }: ArithmeticProps): ReactElement {
  const estimate = calculateQuickEstimate(rooms, lossClass);
  return (
    <Section title={`How it adds up in class ${lossClass}`}>
      <ListGroup>
        <TermRow
          label="Dehumidifier"
          arithmetic={estimate.pintsArithmetic}
          result={`${formatNumber(estimate.pintsPerDay)} pints/day`}
        />
        <TermRow
          label="Air movers"
          arithmetic={estimate.airMoverArithmetic}
          result={formatNumber(estimate.airMoverCount)}
        />
      </ListGroup>
    </Section>
  );
}

export function WorksheetArithmetic({ rooms, lossClass }: ArithmeticProps): ReactElement {
  const worksheet = calculateWorksheet(rooms, lossClass);
  return (
    <>
      <Section title={`Dehumidification in class ${lossClass} · any one is enough`}>
        <ListGroup>
          {DEHUMIDIFIER_TECHNOLOGIES.map((technology) => {
            const { capacity, unit, arithmetic } = worksheet.dehumidification[technology];
            return (
              <TermRow
                key={technology}
                label={DEHUMIDIFIER_TECHNOLOGY_LABELS[technology]}
                arithmetic={arithmetic}
                result={capacity === null ? '–' : `${formatNumber(capacity)} ${unit}`}
              />
            );
          })}
        </ListGroup>
      </Section>
      {rooms.map((room, index) => (
        <Section
          key={room.id}
          title={`Air movers in ${room.name}`}
          note={index === rooms.length - 1 ? 'Each term is rounded up.' : undefined}
        >
          <ListGroup>
            {worksheet.rooms[index]?.terms.map(({ label, arithmetic, airMovers }) => (
              <TermRow
                key={label}
                label={label}
                arithmetic={arithmetic}
                result={formatRange(airMovers)}
              />
            ))}
            <ListRow
              title={hasWetAreas(room) ? 'Edit wet areas' : 'Enter wet areas'}
              titleColor="primary"
              onPress={() => router.push(`/jobs/${room.job_id}/rooms/${room.id}/edit`)}
            />
          </ListGroup>
        </Section>
      ))}
    </>
  );
}
