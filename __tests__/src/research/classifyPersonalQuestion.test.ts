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
  ['a symptom in unlisted words', 'my legs feel like jelly'],
  ['a misspelt symptom', 'my sholder hurst'],
  ['a person by name', 'Tom is dizzy and throwing up'],
  ['a person by pronoun alone', 'can she have something to drink'],
  ['a handover', '45 year old male, weakness in both legs'],
  ['no subject', 'stood on a stonefish'],
  ['no verb', 'tingly fingers after 30m dive, bends?'],
  ['a body part as its subject', 'legs giving way'],
  ['a request for care', 'do I need recompression'],
  ['a request for oxygen', 'should I be on oxygen'],
  ['an accident and no symptom yet', 'we came up too fast, what now'],
])('recognises a report with %s', (_description, question) => {
  expect(classifyPersonalQuestion(question)).toBe('symptoms');
});

it.each([
  'lidocaine infusion rate',
  'what’s the right amount of aspirin for the bends',
  'what should I take for the pain',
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
  '12 weeks pregnant, ok to dive?',
  'I take warfarin, is diving a bad idea',
  'perforated eardrum last month, when can I dive',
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
  'how do I equalise my ears',
  'I was wondering what causes vertigo',
  'dangers of rewarming someone with severe hypothermia',
  'at what temperature does hypothermia begin',
  'in divers, what is the most common symptom',
  'why does my body absorb nitrogen',
  'how soon can I fly after diving',
])('treats "%s" as a general question', (question) => {
  expect(classifyPersonalQuestion(question)).toBeNull();
});
