/** @jsxImportSource preact */
import type { ComponentChildren, VNode } from 'preact';

/** A longer table may continue on the next page, under a repeat of its title and header. */
const MAX_UNBREAKABLE_ROW_COUNT = 10;

export interface Column {
  label: ComponentChildren;
  /** Only `text` wraps, and `number` aligns right. */
  kind: 'text' | 'time' | 'number';
}

/** One cell per column, or a heading over the rows that follow. */
export type TableRow = ComponentChildren[] | { heading: string };

interface DataTableProps {
  /** Omitted when the table is all that its section holds. */
  title?: string;
  columns: Column[];
  rows: TableRow[];
  notes?: ComponentChildren[];
  /** On a phone, gives each row's first cell a line of its own, so that the other cells fit. */
  isStacked?: boolean;
}

function renderRow(row: TableRow, columns: Column[]): VNode {
  if (!Array.isArray(row)) {
    return (
      <tr class="group">
        <th colSpan={columns.length}>{row.heading}</th>
      </tr>
    );
  }
  return (
    <tr>
      {columns.map(({ kind }, index) =>
        index === 0 ? (
          <th scope="row" class={kind}>
            {row[index]}
          </th>
        ) : (
          <td class={kind}>{row[index]}</td>
        ),
      )}
    </tr>
  );
}

export function DataTable(props: DataTableProps): VNode {
  const { title, columns, rows, notes = [], isStacked = false } = props;
  const visibleNotes = notes.filter(Boolean);
  return (
    <div class={rows.length <= MAX_UNBREAKABLE_ROW_COUNT ? 'block unbreakable' : 'block'}>
      {/* A table that is wider than a phone scrolls, which a keyboard needs focus for. */}
      <div class="scroller" tabIndex={0}>
        <table
          aria-label={title}
          class={isStacked ? 'stacked' : undefined}
          style={{ '--cell-count': String(columns.length - 1) }}
        >
          <thead>
            {title !== undefined && (
              <tr>
                <td colSpan={columns.length}>
                  <h3>{title}</h3>
                </td>
              </tr>
            )}
            <tr>
              {columns.map(({ label, kind }) => (
                <th scope="col" class={kind}>
                  {label}
                </th>
              ))}
            </tr>
          </thead>
          <tbody>{rows.map((row) => renderRow(row, columns))}</tbody>
        </table>
      </div>
      {visibleNotes.length > 0 && (
        <ul class="notes">
          {visibleNotes.map((note) => (
            <li>{note}</li>
          ))}
        </ul>
      )}
    </div>
  );
}
