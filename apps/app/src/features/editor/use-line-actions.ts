import { type RefObject, useMemo, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import type { FormLine } from './form';
import type { LineActions } from './line-rows';
import type { LineField } from './read-line';

export type ChangeLines = (change: (lines: FormLine[]) => FormLine[]) => void;

interface LineEditing {
  actions: LineActions;
  searchField: RefObject<TextInput | null>;
  /** The line whose sheet is open. */
  openKey: string | null;
  close(): void;
}

/** Changes to the lines, and where the focus goes among their cells. */
export function useLineActions(lines: FormLine[], changeLines: ChangeLines): LineEditing {
  const [openKey, setOpenKey] = useState<string | null>(null);
  const searchField = useRef<TextInput>(null);
  const latest = useRef(lines);
  latest.current = lines;
  const actions = useMemo((): LineActions => {
    const cells = new Map<string, TextInput>();
    const cellOf = (key: string, field: LineField): string => `${key}/${field}`;
    // A new line's cell is asked for before it is drawn.
    let awaited: string | undefined;
    return {
      change(key, change) {
        const typed = 'qty' in change || 'description' in change ? change : { ...change, former: undefined };
        changeLines((all) => all.map((line) => (line.key === key ? { ...line, ...typed } : line)));
      },
      remove: (key) => changeLines((all) => all.filter((line) => line.key !== key)),
      open: setOpenKey,
      register(key, field, cell) {
        const name = cellOf(key, field);
        if (!cell) return void cells.delete(name);
        cells.set(name, cell);
        if (awaited !== name) return;
        awaited = undefined;
        cell.focus();
      },
      focus(key, field) {
        const cell = cells.get(cellOf(key, field));
        awaited = cell ? undefined : cellOf(key, field);
        cell?.focus();
      },
      step(key, field, by) {
        const next = latest.current[latest.current.findIndex((line) => line.key === key) + by];
        if (next) (cells.get(cellOf(next.key, field)) ?? cells.get(cellOf(next.key, 'qty')))?.focus();
        else if (by > 0) searchField.current?.focus();
      },
      search: () => searchField.current?.focus(),
    };
  }, [changeLines]);
  return { actions, searchField, openKey, close: () => setOpenKey(null) };
}
