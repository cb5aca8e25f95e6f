import { bodies } from '../bench/simulation/bodies';
import { missedGoals, population, summarise } from '../bench/simulation/population';
import { simulateRound } from '../bench/simulation/round';

// Every fifth person keeps each mix of gain and first test. The benchmark takes everyone, three times over.
test('the coach meets its goals for a sample of simulated people', () => {
  const people = Object.values(bodies)
    .flatMap((body) => population(body, 1))
    .filter((_, index) => index % 5 === 0);
  expect(missedGoals(summarise(people.map((traits) => simulateRound(traits))))).toEqual([]);
});
