/** Controls that show a choice, and open a sheet to change it. */
import { useState } from 'react';
import type { ReactElement } from 'react';

import { Chip } from './buttons';
import type { IconName } from './icon';
import { PickerSheet } from './sheet';
import { Row } from './surfaces';

interface PickerProps<Value> {
  title: string;
  icon?: IconName;
  choices: readonly Value[];
  labelOf: (value: Value) => string;
  selected: Value;
  onSelect: (value: Value) => void;
}

function usePicker<Value>({
  title,
  choices,
  labelOf,
  selected,
  onSelect,
}: PickerProps<Value>): [open: () => void, sheet: ReactElement | false] {
  const [isOpen, setOpen] = useState(false);
  const sheet = isOpen && (
    <PickerSheet
      title={title}
      options={choices.map((value) => ({ value, label: labelOf(value) }))}
      selected={selected}
      onSelect={onSelect}
      onClose={() => setOpen(false)}
    />
  );
  return [() => setOpen(true), sheet];
}

export function PickerRow<Value>(props: PickerProps<Value>): ReactElement {
  const [open, sheet] = usePicker(props);
  return (
    <>
      <Row
        icon={props.icon}
        title={props.title}
        value={props.labelOf(props.selected)}
        onPress={open}
      />
      {sheet}
    </>
  );
}

export function PickerChip<Value>(props: PickerProps<Value>): ReactElement {
  const [open, sheet] = usePicker(props);
  return (
    <>
      <Chip icon={props.icon ?? 'menu-down'} label={props.labelOf(props.selected)} onPress={open} />
      {sheet}
    </>
  );
}
