import type { Exercise } from '@/types/plan';

interface Guide {
  purpose: string;
  /** A caption for each frame of the drawing. */
  frames: string[];
  cues: string[];
  warning?: string;
}

export const movementGuides: Record<Exercise, Guide> = {
  pullup: {
    purpose: 'The real thing, and the only rep that counts in a test.',
    frames: ['Hang', 'Pull', 'Chin over'],
    cues: [
      'Grip just outside your shoulders, palms away, arms straight.',
      'Draw your shoulders down, then drive your elbows toward your ribs.',
      'Clear the bar with your chin, without craning, swinging or kicking.',
      'Lower under control until your arms are straight.',
    ],
  },
  negative: {
    purpose: 'You can lower more than you can lift, so this builds strength quickly.',
    frames: ['Step up', 'Lower slowly', 'Arms straight'],
    cues: [
      'Step up from a steady box until your chin is over the bar.',
      'Take your feet off, and lower at one even speed for the whole count.',
      'Keep control to straight arms, then step up again.',
      'End the set when you drop rather than lower, or if an elbow hurts.',
    ],
    warning:
      'Do no more than the plan asks. Pain out of proportion to the workout, swollen arms or dark urine can mean muscle damage: get medical help the same day.',
  },
  assisted: {
    purpose: 'The whole pull-up, with your legs taking the weight that your arms cannot yet.',
    frames: ['Feet on a box', 'Arms lead', 'Chin over'],
    cues: [
      'Set a steady box or chair just in front of the bar, and hang with your feet on it.',
      'Pull with your arms and back, keeping your hips under your shoulders.',
      'Push with your legs only as much as you must. If a set is too hard, push more.',
      'Lower slowly, with less help than on the way up.',
    ],
  },
  standing: {
    purpose: 'The easiest pull-up: you stand up under the bar, and your arms do what they can.',
    frames: ['Squat on a box', 'Stand and pull', 'Chin over'],
    cues: [
      'Set a steady box right under the bar, high enough that you can stand with your chin over it.',
      'Hold the bar and squat until your arms are straight, with both feet flat.',
      'Stand up, pulling your elbows toward your ribs as you rise.',
      'Sink back slowly, and let your arms take a little of the weight.',
    ],
  },
  band: {
    purpose: 'The whole pull-up, with a band carrying part of your weight. A thinner band carries less.',
    frames: ['Foot in the band', 'Pull', 'Chin over'],
    cues: [
      'Check the band for nicks. Loop it over the bar and through itself, and pull it tight.',
      'From a steady box, put one foot in the loop, under the arch, and cross the other over it.',
      'Pull until your chin is over the bar, without bouncing off the band.',
      'Lower to straight arms. Stand on the box again before you ease your foot out.',
    ],
  },
  row: {
    purpose: 'It builds your back and arms while your feet stay on the floor.',
    frames: ['Arms straight', 'Chest to the bar'],
    cues: [
      'Lie under a low bar, or a sturdy table that cannot tip, and grip it at shoulder width.',
      'Lift your hips until your body is straight from heels to head.',
      'Pull your chest to the bar, then lower until your arms are straight.',
      'Bend your knees and put your feet flat to make it easier.',
    ],
  },
  scapular: {
    purpose: 'The first few centimetres of every pull-up. It trains your grip too.',
    frames: ['Shoulders up', 'Shoulders down'],
    cues: [
      'Hang with straight arms, and let your shoulders rise to your ears.',
      'Without bending your elbows, pull your shoulder blades down.',
      'Hold for a second, then ease back up.',
      'If your grip tires, rest your toes on the floor or a box.',
    ],
  },
};
