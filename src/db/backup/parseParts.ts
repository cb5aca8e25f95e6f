import type { z } from 'zod';
import { backupMetaSchema, deviceParts, type BackupMeta, type PortableData } from '@/types/backup';
import { enrollmentSchema } from '@/types/plan';
import { sessionSchema } from '@/types/workout';
import { parts, type Part } from '../layout';
import { faultOf, refuse } from './faults';

// A file may leave out the fields that storage adds to these two records.
const fileEnrollmentSchema = enrollmentSchema.partial({ id: true });
const fileSessionSchema = sessionSchema.partial({
  enrollmentId: true,
  sequence: true,
  localDate: true,
  weightKg: true,
});
export type FileSession = z.infer<typeof fileSessionSchema>;

export interface FileData extends Omit<PortableData, 'enrollments' | 'sessions'> {
  enrollments: z.infer<typeof fileEnrollmentSchema>[];
  sessions: FileSession[];
}

const looserSchemas: Record<string, z.ZodType> = {
  enrollments: fileEnrollmentSchema,
  sessions: fileSessionSchema,
};
const REQUIRED_PARTS = ['profile', 'plans', 'enrollments', 'sessions', 'reminders', 'tracks'];

function parseRecord<T>(schema: z.ZodType<T>, record: unknown, path: PropertyKey[]): T {
  const { data, error } = schema.safeParse(record, { reportInput: true });
  const issue = error?.issues[0];
  return issue ? refuse([...path, ...issue.path], faultOf(issue)) : (data as T);
}

function parsePart(name: string, part: Part, value: unknown): unknown {
  if (value === undefined && REQUIRED_PARTS.includes(name)) refuse([name], 'is missing');
  if (!('pageOf' in part)) {
    return value === undefined || value === part.empty ? part.empty : parseRecord(part.schema, value, [name]);
  }
  if (value === undefined) return [];
  if (!Array.isArray(value)) refuse([name], 'must be a list');
  return value.map((record, index) => parseRecord(looserSchemas[name] ?? part.schema, record, [name, index]));
}

export const parseMeta = (meta: unknown): BackupMeta => parseRecord(backupMetaSchema, meta, ['meta']);

/** Checks each record with the schema that storage will check it with. It stops at the first fault. */
export const parseParts = (file: Record<string, unknown>): FileData =>
  Object.fromEntries(
    parts
      .filter(([name]) => !deviceParts.some((kept) => kept === name))
      .map(([name, part]) => [name, parsePart(name, part, file[name])]),
  ) as unknown as FileData;
