import type { Services } from '@dove-va/mobile/src/services/services';
import { calendarStandIns } from './calendar-stand-ins';
import { coreStandIns } from './core-stand-ins';
import { finderStandIns } from './finder-stand-ins';

const STAND_INS = { ...coreStandIns, ...finderStandIns, ...calendarStandIns };
const MODES = ['fixed', 'failing', 'real'] as const;

function parseModes(setting: string) {
  const entries = setting.split(',').filter((entry) => entry.trim() !== '');
  return new Map(
    entries.map((entry) => {
      const [name = '', modeName] = entry.split('=').map((part) => part.trim());
      const mode = MODES.find((candidate) => candidate === modeName);
      if (!mode || !Object.hasOwn(STAND_INS, name)) {
        throw new Error(
          `Invalid EXPO_PUBLIC_STAND_INS entry "${entry}": expected SERVICE=MODE, with SERVICE one of ` +
            `${Object.keys(STAND_INS).join(', ')} and MODE one of ${MODES.join(', ')}`,
        );
      }
      return [name, mode];
    }),
  );
}

/**
 * Returns the stand-ins that `setting` selects, for example "routing=failing,location=real".
 * A service that it does not name is `fixed`; a `real` service is left out of the result.
 */
export function selectStandIns(setting = ''): Partial<Services> {
  const modes = parseModes(setting);
  return Object.fromEntries(
    Object.entries(STAND_INS).flatMap(([name, standIn]) => {
      const mode = modes.get(name) ?? 'fixed';
      return mode === 'real' ? [] : [[name, standIn[mode]]];
    }),
  );
}
