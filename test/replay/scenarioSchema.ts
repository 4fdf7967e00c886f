import {z} from 'zod';
import {CAP_MINUTES_RANGE} from '../../src/entities/Budget';
import {MINUTES_PER_PASS_RANGE} from '../../src/entities/GuardedApp';
import {timeOfDaySchema} from '../../src/entities/Schedule';
import {createIntegerSchema} from '../../src/shared/lib/integerRange';

const app = z.enum(['x', 'y', 'z', 'launcher', 'dialer']);
const onOrOff = z.enum(['on', 'off']);
const minutes = createIntegerSchema(MINUTES_PER_PASS_RANGE);
const localTime = z.iso.datetime({local: true});
const amount = z.union([z.number(), z.strictObject({min: z.number(), max: z.number()}).partial()]);

const expectationSchema = z
  .strictObject({
    wall: z.enum(['none', 'quiz', 'cooldown', 'budget']),
    grant: z.partialRecord(app, amount),
    minutes: z.partialRecord(app, amount),
    used: amount,
    cooldown: amount,
    cap: amount.nullable(),
    status: z.enum(['on', 'fallback', 'off']),
    pending: z.boolean(),
    protection: z.boolean(),
    guarded: z.array(app),
  })
  .partial();

const windowSchema = z.strictObject({
  days: z.array(z.int().min(0).max(6)).min(1),
  start: timeOfDaySchema,
  end: timeOfDaySchema,
  apps: z.array(app),
});

export const stepSchema = z.union([
  z.tuple([z.literal('open'), app]),
  z.tuple([z.literal('wait'), z.number().min(0)]),
  z.tuple([z.literal('screen'), onOrOff]),
  z.tuple([z.literal('answer'), z.enum(['right', 'wrong'])]),
  z.tuple([z.literal('quiz'), z.enum(['pass', 'abandon'])]),
  z.tuple([z.literal('guard'), app, minutes]),
  z.tuple([z.literal('minutes'), app, minutes]),
  z.tuple([z.literal('enabled'), app, z.boolean()]),
  z.tuple([z.literal('remove'), app]),
  z.tuple([z.literal('budget'), z.nullable(createIntegerSchema(CAP_MINUTES_RANGE))]),
  z.tuple([z.literal('protection'), z.boolean()]),
  z.tuple([z.literal('consent'), z.boolean()]),
  z.tuple([z.literal('window'), z.string(), windowSchema.nullable()]),
  z.tuple([z.literal('service'), onOrOff]),
  z.tuple([z.literal('permission'), z.enum(['usage', 'overlay']), z.boolean()]),
  z.tuple([z.literal('systemScreen'), z.enum(['uninstall', 'disableService'])]),
  z.tuple([z.literal('uninstall'), app]),
  z.tuple([z.literal('install'), app]),
  z.tuple([z.literal('update'), app]),
  z.tuple([z.literal('kill')]),
  z.tuple([z.literal('reboot')]),
  z.tuple([z.literal('setClock'), localTime]),
  z.tuple([z.literal('setZone'), z.string()]),
  z.tuple([z.literal('expect'), expectationSchema]),
]);

/** Steps are validated one at a time, so that an error can name its step. */
export const scenarioSchema = z.strictObject({
  name: z.string(),
  start: localTime.optional(),
  zone: z.string().optional(),
  steps: z.array(z.unknown()),
});

export type Expectation = z.infer<typeof expectationSchema>;
export type Step = z.infer<typeof stepSchema>;
export type Scenario = z.infer<typeof scenarioSchema>;
