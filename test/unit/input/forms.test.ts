import {describe, expect, it} from '@jest/globals';
import {budgetEdited} from '../../../src/entities/Budget';
import {appEdited} from '../../../src/entities/GuardedApp';
import {scheduleLinkSet} from '../../../src/entities/Schedule';
import {getBudgetEdits} from '../../../src/screens/Budget/lib/budgetForm';
import {getAppEdits} from '../../../src/screens/GuardedAppDetail/lib/appForm';
import {
  parseScheduleForm,
  resolveScheduleForm,
} from '../../../src/screens/ScheduleEditor/lib/scheduleForm';

describe('the schedule form', () => {
  const TYPED = {days: [0, 1], start: '9:00', end: ' 17 ', packageNames: ['x']};

  it('normalises the typed times', () => {
    expect(parseScheduleForm(TYPED).values).toEqual({...TYPED, start: '09:00', end: '17:00'});
  });

  it.each([
    {start: '22:00', end: '07:00'},
    {start: '00:00', end: '00:00'},
    {start: '0', end: '24'},
  ])('accepts $start to $end', times => {
    expect(parseScheduleForm({...TYPED, ...times}).errorCodes).toEqual({});
  });

  it.each([
    [{days: []}, {days: 'noDays'}],
    [{packageNames: []}, {packageNames: 'noApps'}],
    [{start: ''}, {start: 'time'}],
    [{end: '25:00'}, {end: 'time'}],
    [{start: '9', end: '09:00'}, {end: 'equalTimes'}],
    [
      {start: '', end: ''},
      {start: 'time', end: 'time'},
    ],
  ])('rejects %j with %j', (override, errorCodes) => {
    expect(parseScheduleForm({...TYPED, ...override})).toEqual({values: undefined, errorCodes});
  });

  it('puts a Hebrew message on the field', async () => {
    const options = {fields: {}, shouldUseNativeValidation: false};
    const {errors} = await resolveScheduleForm({...TYPED, start: 'x'}, undefined, options);
    expect(errors).toEqual({start: {type: 'time', message: expect.stringMatching(/^[א-ת]/)}});
  });
});

describe('the app form', () => {
  const STORED = {minutes: '5', enabled: true, scheduleIds: ['work']};

  it('has no edit for the stored minutes typed differently', () => {
    expect(getAppEdits('x', STORED, {...STORED, minutes: ' 05 '})).toEqual([]);
  });

  it.each(['', '0', '2.5', '121'])('has no edit at all while minutes is %j', minutes => {
    expect(getAppEdits('x', STORED, {...STORED, minutes, enabled: false})).toEqual([]);
  });

  it('has one edit for each difference', () => {
    expect(
      getAppEdits('x', STORED, {minutes: '3', enabled: false, scheduleIds: ['night']}),
    ).toEqual([
      scheduleLinkSet({id: 'night', packageName: 'x', linked: true}),
      scheduleLinkSet({id: 'work', packageName: 'x', linked: false}),
      appEdited({packageName: 'x', minutesPerPass: 3}),
      appEdited({packageName: 'x', enabled: false}),
    ]);
  });
});

describe('the budget form', () => {
  const BUDGET = {enabled: false, capMinutes: 60, usedMsToday: 0};

  it.each(['', '4', '601', '7.5'])('has no edit while the cap is %j', cap => {
    expect(getBudgetEdits(BUDGET, {enabled: true, cap})).toEqual([]);
  });

  it('has one edit for the switch and the cap', () => {
    expect(getBudgetEdits(BUDGET, {enabled: true, cap: ' 15 '})).toEqual([
      budgetEdited({enabled: true, capMinutes: 15}),
    ]);
  });
});
