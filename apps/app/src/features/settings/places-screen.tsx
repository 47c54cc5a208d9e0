import type { Register, Warehouse } from '@pos/core';
import { useState } from 'react';
import { useShopState } from '@/data';
import { termsText, useText } from '@/i18n';
import { warehousesText } from '@/i18n/warehouses';
import { IconButton, ListRow, Screen, Section, StatusChip } from '@/ui';
import { RegisterSheet, WarehouseSheet } from './place-sheets';

const inOrder = <Place extends Warehouse | Register>(places: readonly Place[]): Place[] =>
  [...places].sort((a, b) => Number(b.active) - Number(a.active) || a.name.localeCompare(b.name));

export function PlacesScreen() {
  const [t, terms] = [useText(warehousesText), useText(termsText)];
  const warehouses = useShopState((snapshot) => snapshot.warehouses);
  const registers = inOrder(useShopState((snapshot) => snapshot.registers).values());
  const [edited, setEdited] = useState<{
    warehouse?: Warehouse;
    register?: Register;
    kind: 'warehouse' | 'register';
  }>();
  const close = (): void => setEdited(undefined);
  const registersIn = ({ id }: Warehouse): string =>
    registers.flatMap(({ warehouseId, active, name }) => (active && warehouseId === id ? name : [])).join(', ');
  const addButton = (kind: 'warehouse' | 'register', label: string) => (
    <IconButton outlined icon="plus" color="primary" label={label} onPress={() => setEdited({ kind })} />
  );
  return (
    <Screen title={t.title} back="/settings" width="form">
      <Section
        padded={false}
        title={t.warehouses}
        description={t.warehousesHelp}
        action={addButton('warehouse', t.newWarehouse)}
      >
        {inOrder(warehouses.values()).map((warehouse) => (
          <ListRow
            key={warehouse.id}
            icon="warehouse"
            title={warehouse.name}
            subtitle={registersIn(warehouse) || t.noRegisters}
            trailing={
              warehouse.main ? (
                <StatusChip tone="success" icon="star-outline" label={t.main} />
              ) : (
                !warehouse.active && terms.inactive
              )
            }
            onPress={() => setEdited({ kind: 'warehouse', warehouse })}
          />
        ))}
      </Section>
      <Section
        padded={false}
        title={t.registers}
        description={t.registersHelp}
        action={addButton('register', t.newRegister)}
      >
        {registers.map((register) => (
          <ListRow
            key={register.id}
            icon="cash-register"
            title={register.name}
            subtitle={warehouses.get(register.warehouseId)?.name}
            trailing={!register.active && t.inactiveRegister}
            onPress={() => setEdited({ kind: 'register', register })}
          />
        ))}
      </Section>
      {edited?.kind === 'warehouse' && <WarehouseSheet warehouse={edited.warehouse} onClose={close} />}
      {edited?.kind === 'register' && <RegisterSheet register={edited.register} onClose={close} />}
    </Screen>
  );
}
