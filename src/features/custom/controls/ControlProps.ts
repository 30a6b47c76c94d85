import type { CustomSettings } from '../../../domain/presets';

/** A group of controls receives only its own values, so that dragging a slider renders one group. */
export type ControlProps<Key extends keyof CustomSettings> = Pick<CustomSettings, Key> & {
  onChange: (patch: Partial<CustomSettings>) => void;
};
