import type { ReactElement } from 'react';

import { Text, View } from '../platform/primitives';
import type { ColorName } from '../theme/palette';
import { Icon } from './icon';
import type { IconName } from './icon';
import { Touchable } from './touchable';

interface ButtonProps {
  /** Shown, or for a button with only an icon, read out. */
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

export function Button({
  label,
  icon,
  quiet = false,
  ...props
}: ButtonProps & { icon?: IconName; quiet?: boolean }): ReactElement {
  return (
    <Touchable
      className={`max-w-full flex-row items-center justify-center gap-2 rounded-card px-4 ${quiet ? 'bg-tint' : 'bg-accent'}`}
      {...props}
    >
      {icon !== undefined && <Icon name={icon} size={20} color={quiet ? 'link' : 'on-accent'} />}
      <Text
        className={`shrink text-center text-base font-semibold ${quiet ? 'text-link' : 'text-on-accent'}`}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({
  label,
  icon,
  color,
  size,
  ...props
}: ButtonProps & { icon: IconName; color?: ColorName; size?: number }): ReactElement {
  return (
    <Touchable
      aria-label={label}
      className="w-11 items-center justify-center rounded-full"
      {...props}
    >
      <Icon name={icon} color={color} size={size} />
    </Touchable>
  );
}

/** A screen's main action as a disc, with its name below. */
export function RoundButton({
  label,
  icon,
  quiet = false,
  ...props
}: ButtonProps & { icon: IconName; quiet?: boolean }): ReactElement {
  return (
    <Touchable className="min-w-24 max-w-full items-center gap-1 px-1" {...props}>
      <View
        className={`h-[72px] w-[72px] items-center justify-center rounded-full ${quiet ? 'bg-card' : 'bg-accent'}`}
      >
        <Icon name={icon} size={36} color={quiet ? 'link' : 'on-accent'} />
      </View>
      <Text className="text-center text-sm text-muted">{label}</Text>
    </Touchable>
  );
}

interface ChipProps extends ButtonProps {
  icon?: IconName;
  /** Makes the chip a switch. */
  checked?: boolean;
  detail?: string;
  onPressIn?: () => void;
}

/** Looks small, and keeps a full touch target around it. */
export function Chip({ label, icon, checked, detail, ...props }: ChipProps): ReactElement {
  const isOn = checked === true;
  return (
    <Touchable
      className="max-w-full justify-center py-0.5"
      role={checked === undefined ? 'button' : 'switch'}
      aria-checked={checked}
      {...props}
    >
      <View
        className={`min-w-11 flex-row items-center justify-center gap-1 rounded-chip border px-2.5 py-1 ${isOn ? 'border-link bg-tint' : 'border-rule bg-card'}`}
      >
        {icon !== undefined && <Icon name={icon} size={16} color="link" />}
        <Text className={`shrink text-sm ${isOn ? 'font-semibold text-link' : 'text-ink'}`}>
          {label}
          {detail !== undefined && <Text className="text-xs text-muted"> {detail}</Text>}
        </Text>
      </View>
    </Touchable>
  );
}
