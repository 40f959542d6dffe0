/** Cards, headings and rows, from which the screens are put together. */
import type { ReactElement, ReactNode } from 'react';

import { Text, View } from '../platform/primitives';
import { useIsCramped } from '../theme/large-text';
import { Icon } from './icon';
import type { IconName } from './icon';
import { Touchable } from './touchable';

export function Card({
  children,
  className = '',
}: {
  children: ReactNode;
  className?: string;
}): ReactElement {
  return (
    <View className={`overflow-hidden rounded-card bg-card web:overflow-clip ${className}`}>
      {children}
    </View>
  );
}

export function Heading({
  children,
  action,
}: {
  children: string;
  action?: ReactNode;
}): ReactElement {
  return (
    <View className="min-h-11 flex-row items-center justify-between">
      <Text role="heading" aria-level={2} className="shrink text-sm font-semibold text-link">
        {children}
      </Text>
      {action}
    </View>
  );
}

export function Badge({ children }: { children: string }): ReactElement {
  return (
    <Text className="max-w-full shrink-0 overflow-hidden rounded-chip bg-tint px-1.5 py-0.5 text-xs text-link">
      {children}
    </Text>
  );
}

interface RowProps {
  title: string;
  detail?: string;
  value?: string;
  icon?: IconName;
  /** Either of these takes the place of the chevron. */
  badge?: string;
  end?: ReactNode;
  onPress: () => void;
  onPressIn?: () => void;
}

/** A ruled row of a card. Its rule is pulled up by a pixel, so that the card clips the first. */
export function Row({ title, detail, value, icon, badge, end, ...press }: RowProps): ReactElement {
  const isCramped = useIsCramped();
  const aside =
    badge !== undefined ? (
      <Badge>{badge}</Badge>
    ) : (
      value !== undefined && <Text className="text-sm text-muted">{value}</Text>
    );
  return (
    <Touchable
      className="-mt-px flex-row items-center gap-3 border-t border-rule px-4 py-3"
      {...press}
    >
      {icon !== undefined && <Icon name={icon} color="link" />}
      <View className="flex-1">
        <Text className="text-base text-ink">{title}</Text>
        {detail !== undefined && <Text className="text-sm text-muted">{detail}</Text>}
        {isCramped && <View className="items-start">{aside}</View>}
      </View>
      {!isCramped && aside}
      {end ?? (badge === undefined && <Icon name="chevron-right" size={20} />)}
    </Touchable>
  );
}

export function ProgressBar({
  fraction,
  label,
}: {
  fraction: number;
  label: string;
}): ReactElement {
  const percent = Math.round(100 * Math.min(1, fraction));
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      className="h-1.5 w-full overflow-hidden rounded-full bg-rule"
    >
      <View className="h-full bg-accent" style={{ width: `${percent}%` }} />
    </View>
  );
}
