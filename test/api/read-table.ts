/** Gives `[row, column, status]` for each cell. Two or more spaces part the columns. */
export function readTable(text) {
  const [columns, ...rows] = text
    .split('\n')
    .filter((line) => line.trim())
    .map((line) => line.trim().split(/ {2,}/));
  return rows.flatMap(([row, ...statuses]) =>
    columns.map((column, index) => [row, column, Number(statuses[index])]),
  );
}
