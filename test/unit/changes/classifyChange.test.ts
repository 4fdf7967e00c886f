import {describe, expect, it} from '@jest/globals';
import {rootReducer} from '../../../src/app/store/rootReducer';
import {budgetEdited} from '../../../src/entities/Budget';
import {appAdded, appEdited, appRemoved} from '../../../src/entities/GuardedApp';
import type {RuleEdit} from '../../../src/entities/PendingChange';
import {scheduleDeleted, scheduleLinkSet, scheduleSaved} from '../../../src/entities/Schedule';
import {consentGiven, consentWithdrawn, protectionSet} from '../../../src/entities/Settings';
import {applyEdits, classifyChange, type Rules, selectRules} from '../../../src/features/Loosening';
import {MINUTE_MS} from '../../../src/shared/lib/time';

const WORK_HOURS = {id: 'work', days: [0, 1], start: '09:00', end: '17:00', packageNames: ['x']};

const RULES = applyEdits(selectRules(rootReducer(undefined, consentGiven({wallMs: 1}))), [
  appAdded({packageName: 'x', label: 'X', minutesPerPass: 10, addedAt: 1}),
  appAdded({packageName: 'y', label: 'Y', minutesPerPass: 10, addedAt: 1}),
  scheduleSaved(WORK_HOURS),
  budgetEdited({enabled: true, capMinutes: 30}),
  protectionSet(true),
]);

const LOWER_MINUTES = appEdited({packageName: 'x', minutesPerPass: 5});
const RAISE_MINUTES = appEdited({packageName: 'x', minutesPerPass: 15});
const DISABLE_APP = appEdited({packageName: 'x', enabled: false});

const LOOSENINGS: Array<[string, RuleEdit]> = [
  ['raising minutes', RAISE_MINUTES],
  ['disabling an app', DISABLE_APP],
  ['removing an app', appRemoved({packageName: 'x'})],
  ['shifting a window', scheduleSaved({...WORK_HOURS, start: '09:01', end: '23:00'})],
  ['dropping a day of a window', scheduleSaved({...WORK_HOURS, days: [0]})],
  ["linking an app's first window", scheduleLinkSet({id: 'work', packageName: 'y', linked: true})],
  ['raising the cap', budgetEdited({capMinutes: 31})],
  ['turning the budget off', budgetEdited({enabled: false})],
];

const OPT_OUTS: Array<[string, RuleEdit]> = [
  ['turning protection off', protectionSet(false)],
  ['withdrawing consent under protection', consentWithdrawn()],
];

const TIGHTENINGS: Array<[string, RuleEdit]> = [
  ['lowering minutes', LOWER_MINUTES],
  ['lowering the cap', budgetEdited({capMinutes: 29})],
  ['extending a window overnight', scheduleSaved({...WORK_HOURS, end: '02:00'})],
  ['adding a second window', scheduleSaved({...WORK_HOURS, id: 'friday', days: [5]})],
  ['deleting the last window', scheduleDeleted({id: 'work'})],
];

function createRulesWithUse(usedMinutes: number): Rules {
  return {...RULES, budget: {...RULES.budget, usedMsToday: usedMinutes * MINUTE_MS}};
}

const SPENT_RULES = createRulesWithUse(30);

describe('while budget remains', () => {
  it.each([...LOOSENINGS, ...OPT_OUTS])('%s takes a quiz', (_name, edit) => {
    expect(classifyChange(RULES, [edit], true)).toMatchObject({
      outcome: 'quiz',
      immediateEdits: [],
    });
  });

  it('withdrawing consent without protection is immediate', () => {
    const rules = applyEdits(RULES, [protectionSet(false)]);
    expect(classifyChange(rules, [consentWithdrawn()], true).outcome).toBe('immediate');
  });

  it('raising the minutes of a disabled app takes a quiz', () => {
    const rules = applyEdits(RULES, [DISABLE_APP]);
    expect(classifyChange(rules, [RAISE_MINUTES], true).outcome).toBe('quiz');
  });
});

describe('on a spent day', () => {
  it.each(LOOSENINGS)('%s is refused', (_name, edit) => {
    expect(classifyChange(SPENT_RULES, [edit], true)).toMatchObject({
      outcome: 'refused',
      immediateEdits: [],
    });
  });

  it.each(OPT_OUTS)('%s still takes a quiz', (_name, edit) => {
    expect(classifyChange(SPENT_RULES, [edit], true).outcome).toBe('quiz');
  });

  it.each(TIGHTENINGS)('%s is immediate', (_name, edit) => {
    expect(classifyChange(SPENT_RULES, [edit], true)).toMatchObject({
      outcome: 'immediate',
      immediateEdits: [edit],
    });
  });

  it('a loosening is refused in a batch with an opt-out', () => {
    const edits = [protectionSet(false), budgetEdited({enabled: false})];
    expect(classifyChange(SPENT_RULES, edits, true).outcome).toBe('refused');
  });
});

describe('a mixed form', () => {
  it('applies its tightening part and defers the rest', () => {
    expect(classifyChange(RULES, [DISABLE_APP, LOWER_MINUTES], true)).toMatchObject({
      outcome: 'quiz',
      immediateEdits: [LOWER_MINUTES],
      deferred: {edits: [DISABLE_APP], loosenings: [{kind: 'disableApp', appLabel: 'X'}]},
    });
  });

  it('applies its tightening part when the rest is refused', () => {
    expect(classifyChange(SPENT_RULES, [DISABLE_APP, LOWER_MINUTES], true)).toMatchObject({
      outcome: 'refused',
      immediateEdits: [LOWER_MINUTES],
    });
  });

  it('is immediate when a new window covers what another one loses', () => {
    const edits = [
      scheduleSaved({...WORK_HOURS, end: '12:00'}),
      scheduleSaved({...WORK_HOURS, id: 'afternoon', start: '12:00'}),
    ];
    expect(classifyChange(RULES, edits, true).outcome).toBe('immediate');
  });

  it('is refused when its own tightening part spends the budget', () => {
    const edits = [RAISE_MINUTES, budgetEdited({capMinutes: 20})];
    expect(classifyChange(createRulesWithUse(20), edits, true).outcome).toBe('refused');
  });
});

describe('spendsBudget', () => {
  it.each([
    {capMinutes: 19, expected: true},
    {capMinutes: 20, expected: true},
    {capMinutes: 21, expected: false},
  ])('is $expected for a cap of $capMinutes after 20 minutes of use', ({capMinutes, expected}) => {
    const plan = classifyChange(createRulesWithUse(20), [budgetEdited({capMinutes})], true);
    expect(plan.spendsBudget).toBe(expected);
  });

  it('is true when a used-up budget is turned on again', () => {
    const rules = applyEdits(SPENT_RULES, [budgetEdited({enabled: false})]);
    expect(classifyChange(rules, [budgetEdited({enabled: true})], true).spendsBudget).toBe(true);
  });

  it('is false when the budget was spent before the change', () => {
    const plan = classifyChange(SPENT_RULES, [budgetEdited({capMinutes: 5})], true);
    expect(plan.spendsBudget).toBe(false);
  });
});
