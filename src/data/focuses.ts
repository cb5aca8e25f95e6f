import type { Focus } from '@/types/plan';

export const focuses: Record<Focus, { name: string; purpose: string }> = {
  pulls: { name: 'Full pulls', purpose: 'Learn the whole movement, with as much help as you need.' },
  control: { name: 'Control', purpose: 'Go slowly on the way down, where you are strongest.' },
  base: { name: 'Base', purpose: 'Easier reps that build your back, arms and grip.' },
  practice: { name: 'Practice', purpose: 'Small, clean sets that make the movement familiar.' },
  volume: { name: 'Volume', purpose: 'Assisted reps add the work that strict ones cannot yet.' },
  heavy: { name: 'Heavy', purpose: 'The biggest set comes first, while you are fresh.' },
  steady: { name: 'Steady', purpose: 'Even sets, each with reps to spare.' },
  wave: { name: 'Wave', purpose: 'Bigger and smaller sets take turns, so you recover as you work.' },
  long: { name: 'Long set', purpose: 'One long set teaches you to keep going. The rest are easy.' },
  pyramid: { name: 'Pyramid', purpose: 'Climb to a big middle set, then come back down.' },
  shortRests: { name: 'Short rests', purpose: 'Less time between sets builds your staying power.' },
  upkeep: { name: 'Upkeep', purpose: 'One good set and four easy ones keep what you have.' },
  checkIn: { name: 'Check-in', purpose: 'Four light sets, then max effort to see where you stand.' },
  peak: { name: 'Peak', purpose: 'One last strong set, with less work after it.' },
  rehearsal: { name: 'Rehearsal', purpose: 'Practise the test: four light sets, then one long one.' },
  taper: { name: 'Taper', purpose: 'Four easy sets and one hard one, so you are fresh for the test.' },
  test: { name: 'Final test', purpose: 'Warm up with four light sets, then do all that you can.' },
};
