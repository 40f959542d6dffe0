/** The rules of the tab bar's order and of which tabs it shows. */
import { z } from 'zod';

import { unique } from '@/core/collections';

import { TAB_NAMES } from './tabs';
import type { TabName } from './tabs';

const FEWEST_VISIBLE = 2;

const names = z.array(z.enum(TAB_NAMES));
const configSchema = z.object({ order: names, hidden: names });
export type TabConfig = z.infer<typeof configSchema>;

export const DEFAULT_TABS: TabConfig = { order: [...TAB_NAMES], hidden: [] };

export function visibleTabs({ order, hidden }: TabConfig): TabName[] {
  return order.filter((name) => !hidden.includes(name));
}

export function canToggle(config: TabConfig, name: TabName): boolean {
  if (config.hidden.includes(name)) return true;
  return name !== 'me' && visibleTabs(config).length > FEWEST_VISIBLE;
}

/** Hides a shown tab where the rules allow, and shows a hidden one. */
export function toggleTab(config: TabConfig, name: TabName): TabConfig {
  if (!canToggle(config, name)) return config;
  const others = config.hidden.filter((other) => other !== name);
  return { ...config, hidden: config.hidden.includes(name) ? others : [...others, name] };
}

export function moveTab(config: TabConfig, from: number, to: number): TabConfig {
  const order = [...config.order];
  order.splice(to, 0, ...order.splice(from, 1));
  return { ...config, order };
}

/** Whatever was stored gives a configuration that keeps the rules. */
export function restoreTabs(stored: unknown): TabConfig {
  const { order, hidden } = configSchema.catch(DEFAULT_TABS).parse(stored);
  return unique(hidden).reduce(toggleTab, { order: unique([...order, ...TAB_NAMES]), hidden: [] });
}
