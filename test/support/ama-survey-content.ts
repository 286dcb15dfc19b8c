import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { loadCalendar } from '@dove-va/content/src/calendar/load-calendar';
import { ContentReader } from '@dove-va/content/src/content-reader';
import { loadSources } from '@dove-va/content/src/sources/load-sources';
import { REPOSITORY_ROOT } from './test-process';

/** Copies the districts, the citywide rows and their sources, without any area's schedule. */
export function createCalendarContentCopy() {
  const directory = mkdtempSync(path.join(tmpdir(), 'dove-va-calendar-'));
  for (const name of ['districts', 'sources', 'schedules/citywide.yaml']) {
    cpSync(path.join(REPOSITORY_ROOT, 'content', name), path.join(directory, name), {
      recursive: true,
    });
  }
  return {
    directory,
    load() {
      const reader = new ContentReader(directory);
      const { sources } = loadSources(reader);
      return { ...loadCalendar(reader, sources), sources, faults: reader.faults };
    },
    remove: () => rmSync(directory, { recursive: true, force: true }),
  };
}
