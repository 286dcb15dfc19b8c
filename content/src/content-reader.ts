import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseDocument } from 'yaml';
import * as z from 'zod';
import { idSchema } from './fields';

export interface ContentFault {
  /** Path relative to the content directory. */
  file: string;
  message: string;
}

export interface ContentEntry<Value> {
  id: string;
  file: string;
  value: Value;
}

/** Reads and validates YAML files. It collects faults instead of throwing at the first one. */
export class ContentReader {
  readonly faults: ContentFault[] = [];

  constructor(private readonly contentDirectory: string) {}

  reportFault(file: string, message: string): void {
    this.faults.push({ file, message });
  }

  /** Returns the parsed `file`, or undefined after reporting its faults. */
  readFile<Value>(file: string, schema: z.ZodType<Value>): Value | undefined {
    const filePath = path.join(this.contentDirectory, file);
    if (!existsSync(filePath)) {
      this.reportFault(file, 'file is missing');
      return undefined;
    }
    const document = parseDocument(readFileSync(filePath, 'utf8'));
    for (const error of document.errors) this.reportFault(file, error.message);
    if (document.errors.length > 0) return undefined;

    const result = schema.safeParse(document.toJS());
    for (const issue of result.error?.issues ?? []) {
      this.reportFault(file, `${issue.path.join('.') || '(root)'}: ${issue.message}`);
    }
    return result.data;
  }

  /** Reads one entry per file below `directory`. The file's base name is the entry's id. */
  readEntries<Value>(directory: string, schema: z.ZodType<Value>): ContentEntry<Value>[] {
    const entries = this.listFiles(directory).flatMap((file) => {
      const value = this.readFile(file, schema);
      return value === undefined ? [] : [{ id: path.basename(file, '.yaml'), file, value }];
    });
    this.checkIds(entries);
    return entries;
  }

  /** Reads files below `directory` that each map several ids to entries. */
  readTables<Value>(directory: string, schema: z.ZodType<Value>): ContentEntry<Value>[] {
    const entries = this.listFiles(directory).flatMap((file) => {
      const table = this.readFile(file, z.record(z.string(), schema)) ?? {};
      return Object.entries(table).map(([id, value]) => ({ id, file, value }));
    });
    this.checkIds(entries);
    return entries;
  }

  /** Reports each of `ids` that is not a key of `table`. */
  checkReferences(file: string, kind: string, ids: readonly string[], table: object): void {
    for (const id of ids) {
      if (!Object.hasOwn(table, id)) this.reportFault(file, `unknown ${kind} "${id}"`);
    }
  }

  private listFiles(directory: string): string[] {
    const directoryPath = path.join(this.contentDirectory, directory);
    if (!existsSync(directoryPath)) return [];
    const files = readdirSync(directoryPath, { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile() && !entry.name.startsWith('.'))
      .map((entry) => path.relative(this.contentDirectory, path.join(entry.parentPath, entry.name)))
      .sort();
    for (const file of files) {
      if (!file.endsWith('.yaml')) this.reportFault(file, 'expected the extension .yaml');
    }
    return files.filter((file) => file.endsWith('.yaml'));
  }

  private checkIds(entries: ContentEntry<unknown>[]): void {
    const fileById = new Map<string, string>();
    for (const { id, file } of entries) {
      if (!idSchema.safeParse(id).success) this.reportFault(file, `id "${id}" is not kebab-case`);
      if (fileById.has(id)) this.reportFault(file, `id "${id}" is also in ${fileById.get(id)}`);
      fileById.set(id, file);
    }
  }
}

export function toTable<Value>(entries: ContentEntry<Value>[]): Record<string, Value> {
  return Object.fromEntries(entries.map(({ id, value }) => [id, value]));
}
