import { classifyPersonalQuestion } from '@/src/research/classifyPersonalQuestion';

it.each([
  'My elbow hurts, do I have the bends?',
  'I’m dizzy after the second dive',
  'he is not breathing',
  'buddy has a rash on her chest',
  'someone is unconscious',
  'feeling sick and tingly',
  'headache since surfacing',
  'stung by a jellyfish 10 minutes ago',
  'I can’t feel my legs',
  'am I bent',
  'not breathing',
  'diver unconscious, what do I do',
  'should I worry about this rash',
  'I missed a stop, will I be OK',
  'my arm is numb, can I dive again',
  'a diver on deck has chest pain',
  'my buddy is acting drunk after the dive',
  'my knee is killing me after that dive',
])('classifies "%s" as present symptoms', (question) => {
  expect(classifyPersonalQuestion(question)).toBe('symptoms');
});

it.each([
  'aspirin dosage',
  'is 400mg of ibuprofen enough',
  'how many antihistamines',
  'can I take a decongestant',
])('classifies "%s" as a dose', (question) => {
  expect(classifyPersonalQuestion(question)).toBe('dose');
});

it.each([
  'I have epilepsy, am I OK to dive',
  'can I dive with a pacemaker',
  'can my 9 year old daughter dive',
  'is it safe for me to fly',
  'I am pregnant, is diving safe',
  'I have a PFO, what is my risk',
])('classifies "%s" as personal fitness', (question) => {
  expect(classifyPersonalQuestion(question)).toBe('fitness');
});

it.each([
  'what are the symptoms of the bends',
  'is Type I pain worse with movement',
  'do I have to make a safety stop',
  'how do I treat a jellyfish sting',
  'is aspirin recommended for DCS',
  'is asthma a risk in diving',
  'how do I plan my ascent',
  'why does my body absorb nitrogen',
  'how soon can I fly after diving',
])('treats "%s" as a general question', (question) => {
  expect(classifyPersonalQuestion(question)).toBeNull();
});
