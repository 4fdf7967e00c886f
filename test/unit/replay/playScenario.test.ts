import {describe, expect, it} from '@jest/globals';
import {playScenario} from '../../replay/playScenario';

function playAfterGuarding(step: unknown): Promise<string[]> {
  return playScenario({name: 'scenario', steps: [['guard', 'x', 5], step]});
}

describe('playScenario', () => {
  it('reports nothing for an expectation that holds', async () => {
    expect(await playAfterGuarding(['expect', {minutes: {x: {min: 4, max: 5}}}])).toEqual([]);
  });

  it.each([
    {wall: 'quiz'},
    {grant: {x: 1}},
    {minutes: {x: {max: 4}}},
    {used: {min: 1}},
    {cooldown: 30},
    {cap: 60},
    {status: 'off'},
    {pending: true},
    {protection: true},
    {guarded: []},
  ])('reports the false expectation %j', async expectation => {
    expect(await playAfterGuarding(['expect', expectation])).toEqual([
      expect.stringMatching(/^step 2 .*expected/),
    ]);
  });

  it.each([{step: ['swipe']}, {step: ['open', 'w']}, {step: ['expect', {wal: 'none'}]}])(
    'rejects the unknown step $step',
    async ({step}) => {
      expect(await playAfterGuarding(step)).toEqual([expect.stringContaining('unknown step')]);
    },
  );

  it('reports an answer when no quiz is open', async () => {
    expect(await playAfterGuarding(['answer', 'right'])).toEqual([
      expect.stringContaining('No gating quiz is open'),
    ]);
  });
});
