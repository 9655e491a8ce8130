import { SCHOOL_RIDE_TYPES, type SchoolRideType } from '@homebell/domain';
import { Column, Row, RowGroup, space, Text } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

export interface LegTableRow {
  day: string;
  /** The ride to school, then the ride home. */
  cells: { type: SchoolRideType; text: string; note?: string }[];
}

/** Days down the side, and a column for each direction. */
export function LegTable({ rows }: { rows: LegTableRow[] }) {
  const { t } = useTranslation('translation', { keyPrefix: 'times.legs' });
  const spoken = ({ day, cells }: LegTableRow) =>
    [day, ...cells.map(({ type, text, note = '' }) => `${t(type)} ${text} ${note}`.trim())].join(
      '. ',
    );

  return (
    <RowGroup>
      <Row aria-hidden gap="sm" style={styles.row}>
        <Column grow />
        {SCHOOL_RIDE_TYPES.map((type) => (
          <Text key={type} variant="small" ink="quiet" align="right" grow>
            {t(type)}
          </Text>
        ))}
      </Row>
      {rows.map((row) => (
        <Row
          key={row.day}
          accessible
          role="group"
          aria-label={spoken(row)}
          align="baseline"
          gap="sm"
          style={styles.row}
        >
          <Text variant="label" grow>
            {row.day}
          </Text>
          {row.cells.map(({ type, text, note }) => (
            <Column key={type} gap="none" grow>
              <Text variant="strong" align="right">
                {text}
              </Text>
              {!!note && (
                <Text variant="small" ink="quiet" align="right">
                  {note}
                </Text>
              )}
            </Column>
          ))}
        </Row>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingVertical: 10 },
});
